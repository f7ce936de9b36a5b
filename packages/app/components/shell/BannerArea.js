import { LAYOUT } from '@demitasse/core'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'

import { COLUMN_CLASSES } from '@/components/ui'
import { WatchAlertBanner } from '@/components/watch/WatchAlertBanner'
import { selectPhase } from '@/lib/meeting/selectors'

import { NotificationBanner } from './NotificationBanner'
import { useHasSidebar } from './Sidebar'

/** Shows banners over the top of the content column. */
export function BannerArea() {
  const insets = useSafeAreaInsets()
  const phase = useSelector(selectPhase)
  const isSidebarVisible = useHasSidebar() && phase === 'idle'
  const left = isSidebarVisible ? LAYOUT.sidebarWidth : 0
  return (
    <View className="absolute right-0" style={{ top: insets.top + 8, left }}>
      <View className={`${COLUMN_CLASSES} gap-2`}>
        <WatchAlertBanner />
        <NotificationBanner />
      </View>
    </View>
  )
}
