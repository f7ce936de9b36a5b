import { getFirstName } from '@demitasse/core'
import { useBackButton, useUnloadConfirmation } from '@demitasse/platform'
import { useState } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Avatar, COLUMN_CLASSES, ConfirmSheet, LiveText } from '@/components/ui'
import { useApiQuery } from '@/lib/api/hooks'
import { useMeetingActions } from '@/lib/meeting/use-meeting-actions'

import { CallControls } from './CallControls'
import { OpenerCard } from './OpenerCard'
import { PartnerHeader } from './PartnerHeader'
import { Scrim } from './Scrim'

/** Why there is no picture of the partner, or null when there is one. */
function describeMissingPicture(call, { isConnected, isPartnerCameraOn }) {
  const name = getFirstName(call.partner.displayName)
  if (call.state === 'pending') return `Connecting you with ${name}…`
  if (!isConnected) return 'Reconnecting…'
  return isPartnerCameraOn ? null : `${name}’s camera is off`
}

function Notice({ text }) {
  return (
    <View className="self-start rounded-button bg-highest px-3 py-1.5">
      <LiveText variant="caption">{text}</LiveText>
    </View>
  )
}

export function CallOverlay({ call, event, roomStatus, onPanelHeightChange, ...controlProps }) {
  const insets = useSafeAreaInsets()
  const { endCall } = useMeetingActions()
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false)
  const missingPictureText = describeMissingPicture(call, roomStatus)
  useBackButton(() => setIsConfirmingEnd(true))
  useUnloadConfirmation(true)
  // Loaded now so that Feedback opens complete.
  useApiQuery('getCall', { params: { id: call.callId } }, { enabled: call.state === 'live' })

  return (
    <View className="absolute inset-0">
      <View className="pb-8" style={{ paddingTop: insets.top + 16 }}>
        <Scrim edge="top" />
        <View className={`${COLUMN_CLASSES} gap-2`}>
          <PartnerHeader call={call} event={event} />
          {roomStatus.hasCaptureProblem && (
            <Notice text="Your camera or microphone is unavailable" />
          )}
          {roomStatus.isPartnerMicrophoneOn === false && (
            <Notice text="Their microphone is muted" />
          )}
        </View>
      </View>
      <View className="flex-1 items-center justify-center gap-2 px-gutter pb-20">
        {missingPictureText && (
          <>
            <Avatar isLarge member={call.partner} />
            <LiveText
              variant="label"
              isCentered
              numberOfLines={2}
              className="rounded-button bg-surface px-3 py-1"
            >
              {missingPictureText}
            </LiveText>
          </>
        )}
      </View>
      <View
        className="pt-3"
        style={{ paddingBottom: insets.bottom + 12 }}
        onLayout={({ nativeEvent }) => onPanelHeightChange(nativeEvent.layout.height)}
      >
        <Scrim edge="bottom" />
        <View className={`${COLUMN_CLASSES} gap-3`}>
          <OpenerCard partner={call.partner} />
          <CallControls {...controlProps} onEnd={endCall} />
        </View>
      </View>
      {isConfirmingEnd && (
        <ConfirmSheet
          title="End this call?"
          message="It ends for both of you."
          confirmLabel="End call"
          cancelLabel="Stay"
          onConfirm={endCall}
          onClose={() => setIsConfirmingEnd(false)}
        />
      )}
    </View>
  )
}
