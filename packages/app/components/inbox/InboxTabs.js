import { COLORS, LAYOUT } from '@demitasse/core'
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { withLayoutContext } from 'expo-router'

import { buildTabOptions, TAB_BAR_HEIGHT, TAB_SCREEN_OPTIONS } from '@/components/shell/tab-options'
import { Screen } from '@/components/ui'
import { useApiQuery } from '@/lib/api/hooks'

const Tabs = withLayoutContext(createBottomTabNavigator().Navigator)

const SCREEN_OPTIONS = {
  ...TAB_SCREEN_OPTIONS,
  tabBarPosition: 'top',
  tabBarLabelStyle: { fontSize: 12, lineHeight: 16 },
  tabBarStyle: {
    height: TAB_BAR_HEIGHT,
    width: '100%',
    maxWidth: LAYOUT.columnWidth,
    alignSelf: 'center',
    backgroundColor: COLORS.background,
  },
}

export function InboxTabs() {
  const counts = useApiQuery('getUnreadCounts').data
  const tabs = [
    { name: 'index', title: 'Requests', icon: 'user-plus', unreadCount: counts?.requests },
    { name: 'messages', title: 'Messages', icon: 'message-circle', unreadCount: counts?.messages },
    {
      name: 'notifications',
      title: 'Notifications',
      icon: 'bell',
      unreadCount: counts?.notifications,
    },
  ]
  return (
    <Screen isTab title="Inbox" caption="Requests, messages and notifications">
      <Tabs
        backBehavior="none"
        safeAreaInsets={{ top: 0, bottom: 0 }}
        screenOptions={SCREEN_OPTIONS}
      >
        {tabs.map((tab) => (
          <Tabs.Screen key={tab.name} name={tab.name} options={buildTabOptions(tab)} />
        ))}
      </Tabs>
    </Screen>
  )
}
