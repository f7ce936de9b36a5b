import { LAYOUT } from '@demitasse/core'
import { router, useSegments } from 'expo-router'
import { useState } from 'react'
import { Image, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import logo from '@/assets/logo.png'
import { Badge, Icon, Text, Touchable } from '@/components/ui'
import { goToTab } from '@/lib/navigation'

import { describeTab } from './tab-options'
import { useMainTabs } from './use-main-tabs'

export function useHasSidebar() {
  return useWindowDimensions().width >= LAYOUT.sidebarBreakpoint
}

function SidebarItem({ tab, isSelected, onPress }) {
  const color = isSelected ? 'accent' : 'secondary'
  return (
    <Touchable
      role="tab"
      aria-label={describeTab(tab)}
      aria-selected={isSelected}
      onPress={onPress}
      className={`min-h-touch flex-row items-center gap-3 rounded-button px-3 ${isSelected ? 'bg-raised' : ''}`}
    >
      <Icon name={tab.icon} size={20} color={color} />
      <Text color={color} className="flex-1">
        {tab.title}
      </Text>
      <Badge count={tab.unreadCount} />
    </Touchable>
  )
}

/** Replaces the tab bar in a wide window, and stays beside the screens that open over the tabs. */
export function Sidebar() {
  const insets = useSafeAreaInsets()
  const tabs = useMainTabs()
  const [rootSegment, tabName = 'index'] = useSegments()
  const isOnTabs = rootSegment === '(tabs)'
  // Under another screen, the tab that opened it stays selected.
  const [selectedName, setSelectedName] = useState(null)
  if (isOnTabs && tabName !== selectedName) setSelectedName(tabName)

  return (
    <View
      role="navigation"
      className="gap-3 border-r border-line bg-surface px-3"
      style={{ width: LAYOUT.sidebarWidth, paddingTop: insets.top + 16 }}
    >
      <View className="flex-row items-center">
        <Image aria-hidden source={logo} style={{ width: 44, height: 44 }} />
        <Text variant="headline">Demitasse</Text>
      </View>
      <View role="tablist" className="gap-1">
        {tabs.map((tab) => (
          <SidebarItem
            key={tab.name}
            tab={tab}
            isSelected={tab.name === selectedName}
            onPress={() => (isOnTabs ? router.navigate(tab.path) : goToTab(tab.path))}
          />
        ))}
      </View>
    </View>
  )
}
