import { router, Tabs } from 'expo-router'
import { useEffect } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDispatch, useSelector } from 'react-redux'

import { pendingInviteChanged, selectSession } from '@/lib/session/slice'

import { useHasSidebar } from './Sidebar'
import { buildTabOptions, TAB_BAR_HEIGHT, TAB_SCREEN_OPTIONS } from './tab-options'
import { useMainTabs } from './use-main-tabs'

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
  const insets = useSafeAreaInsets()
  const hasSidebar = useHasSidebar()
  const tabs = useMainTabs()
  usePendingInvite()

  const tabBarStyle = hasSidebar
    ? { display: 'none' }
    : { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 }
  return (
    <Tabs screenOptions={{ ...TAB_SCREEN_OPTIONS, tabBarStyle }}>
      {tabs.map((tab) => (
        <Tabs.Screen key={tab.name} name={tab.name} options={buildTabOptions(tab)} />
      ))}
    </Tabs>
  )
}
