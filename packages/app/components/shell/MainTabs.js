import { COLORS, LAYOUT } from '@demitasse/core'
import { router, Tabs } from 'expo-router'
import { useEffect } from 'react'
import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDispatch, useSelector } from 'react-redux'

import { useApiQuery } from '@/lib/api/hooks'
import { pendingInviteChanged, selectSession } from '@/lib/session/slice'

import { buildTabOptions, TAB_BAR_HEIGHT, TAB_SCREEN_OPTIONS } from './tab-options'

const SIDEBAR_OPTIONS = {
  tabBarPosition: 'left',
  tabBarLabelPosition: 'beside-icon',
  tabBarActiveBackgroundColor: COLORS.raised,
  tabBarLabelStyle: { fontSize: 16 },
  tabBarStyle: { minWidth: 240, width: 240 },
}

/** Opens the invite link that brought the member here before they were signed in. */
function usePendingInvite() {
  const dispatch = useDispatch()
  const { pendingInviteCode } = useSelector(selectSession)
  useEffect(() => {
    if (!pendingInviteCode) return
    dispatch(pendingInviteChanged(null))
    router.push({ pathname: '/join/[code]', params: { code: pendingInviteCode } })
  }, [dispatch, pendingInviteCode])
}

export function MainTabs() {
  const { width } = useWindowDimensions()
  const insets = useSafeAreaInsets()
  const unreadCount = useApiQuery('getUnreadCounts').data?.total
  usePendingInvite()

  const bottomBarOptions = {
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
  }
  return (
    <Tabs
      screenOptions={{
        ...TAB_SCREEN_OPTIONS,
        ...(width >= LAYOUT.sidebarBreakpoint ? SIDEBAR_OPTIONS : bottomBarOptions),
      }}
    >
      <Tabs.Screen name="index" options={buildTabOptions('Home', 'coffee')} />
      <Tabs.Screen name="inbox" options={buildTabOptions('Inbox', 'inbox', unreadCount)} />
      <Tabs.Screen name="directory" options={buildTabOptions('Directory', 'book-open')} />
      <Tabs.Screen name="chapters" options={buildTabOptions('Chapters', 'users')} />
      <Tabs.Screen name="settings" options={buildTabOptions('Settings', 'settings')} />
    </Tabs>
  )
}
