import { View } from 'react-native'

import { FitPreferenceSwitch } from '@/components/focus/FitPreferenceSwitch'
import { OwnFocusRow } from '@/components/focus/FocusRow'
import { StartButton } from '@/components/meeting/StartButton'
import { Text } from '@/components/ui'

import { AvailabilityLine } from './AvailabilityLine'

export function StartCard() {
  return (
    <View className="gap-4 rounded-card bg-surface p-gutter">
      <View className="gap-1">
        <Text role="heading" aria-level={2} variant="headline">
          Two minutes, one new contact
        </Text>
        <Text variant="detail" color="secondary">
          A credit is used only when the call begins.
        </Text>
      </View>
      <OwnFocusRow surface="raised" />
      <FitPreferenceSwitch />
      <StartButton />
      <AvailabilityLine />
    </View>
  )
}
