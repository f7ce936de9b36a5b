import { isGoodFit, TIMINGS } from '@demitasse/core'
import { View } from 'react-native'

import { FocusChip } from '@/components/focus/FocusChip'
import { Chip, ChipGroup, Clock, Text } from '@/components/ui'
import { joinDetails } from '@/lib/format'
import { useSecondsUntil } from '@/lib/realtime/hooks'
import { useAccount } from '@/lib/session/account'

const CALL_SECONDS = TIMINGS.callDurationMs / 1000
const WARNING_SECONDS = 15

function Countdown({ call }) {
  const remainingSeconds = useSecondsUntil(call.endsAt)
  const seconds = call.state === 'live' ? Math.min(remainingSeconds, CALL_SECONDS) : CALL_SECONDS
  return (
    <View className="rounded-full bg-background px-3 py-1">
      <Clock
        seconds={seconds}
        variant="headline"
        color={seconds <= WARNING_SECONDS ? 'accent' : 'primary'}
      />
    </View>
  )
}

export function PartnerHeader({ call, event }) {
  const { profile } = useAccount()
  const { partner } = call
  return (
    <>
      <View className="flex-row items-start gap-3">
        <View className="flex-1">
          <Text role="heading" variant="headline" numberOfLines={1}>
            {partner.displayName}
          </Text>
          <Text variant="detail" numberOfLines={1}>
            {joinDetails(partner.role, partner.company)}
          </Text>
        </View>
        <Countdown call={call} />
      </View>
      <ChipGroup>
        <FocusChip focus={partner.focus} isGoodFit={isGoodFit(profile, partner)} />
        {event && <Chip label={`Round ${call.round} of ${event.rounds}`} />}
      </ChipGroup>
    </>
  )
}
