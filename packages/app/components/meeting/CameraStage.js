import { RoomFrame, useKeepAwake } from '@demitasse/platform'
import { useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { CallOverlay } from '@/components/call/CallOverlay'
import { EventLobby } from '@/components/events/EventLobby'
import { isCameraPhase } from '@/lib/meeting/selectors'
import { useRoomStatus } from '@/lib/meeting/use-room-status'
import { useRuntime } from '@/lib/runtime-context'

import { PermissionPrompt } from './PermissionPrompt'
import { SearchAnimation } from './SearchAnimation'
import { SearchDetails } from './SearchDetails'

// The size of the search animation relative to the self-preview at its center.
const ANIMATION_SCALE = 1.5

function usePreviewSize({ phase, call }) {
  const { height } = useWindowDimensions()
  const isFeedbackShown = phase === 'event_lobby' && call?.state === 'ended'
  return isFeedbackShown ? 56 : Math.min(176, Math.round(height * 0.2))
}

/**
 * The phases that use the camera. The room frame keeps its position in the tree while it grows
 * from the round self-preview to the full-screen call, so the page is never reloaded.
 */
export function CameraStage({ phase, startStep, entry, call, event, isPaused, onReport }) {
  const { apiUrl } = useRuntime()
  const insets = useSafeAreaInsets()
  const previewSize = usePreviewSize({ phase, call })
  const [devices, setDevices] = useState({ isMicrophoneOn: true, isCameraOn: true })
  const [previewBottomOffset, setPreviewBottomOffset] = useState(0)
  const isVisible = isCameraPhase(phase)
  const isInCall = phase === 'call'
  const isCapturing = isVisible && startStep !== 'permission'
  const [roomStatus, setRoomStatus] = useRoomStatus({
    startStep,
    isWaiting: isCapturing && !isInCall,
  })
  useKeepAwake()

  const previewAreaStyle = { height: previewSize * ANIMATION_SCALE, marginTop: previewSize / 5 }
  const previewStyle = { width: previewSize, height: previewSize, borderRadius: previewSize / 2 }
  const controls = {
    ...devices,
    isPaused,
    previewBottomOffset,
    isCapturing,
    roomUrl: isInCall ? call.roomUrl : null,
  }

  return (
    <View
      role="main"
      aria-hidden={!isVisible}
      className={`absolute inset-0 bg-background ${isVisible ? '' : 'opacity-0'}`}
      style={{
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
        pointerEvents: isVisible ? 'auto' : 'none',
      }}
    >
      <View
        className="items-center justify-center"
        style={isInCall ? StyleSheet.absoluteFill : previewAreaStyle}
      >
        {phase === 'searching' && (
          <SearchAnimation entry={entry} size={previewSize * ANIMATION_SCALE} />
        )}
        <View
          className="pointer-events-none overflow-hidden bg-surface"
          style={isInCall ? StyleSheet.absoluteFill : previewStyle}
        >
          <RoomFrame origin={apiUrl} controls={controls} onStatus={setRoomStatus} />
        </View>
      </View>
      {phase === 'preparing' && <PermissionPrompt />}
      {phase === 'searching' && <SearchDetails entry={entry} roomStatus={roomStatus} />}
      {phase === 'event_lobby' && (
        <EventLobby event={event} call={call} roomStatus={roomStatus} onReport={onReport} />
      )}
      {isInCall && (
        <CallOverlay
          key={call.callId}
          call={call}
          event={event}
          roomStatus={roomStatus}
          devices={devices}
          onDevicesChange={setDevices}
          onPanelHeightChange={setPreviewBottomOffset}
          onReport={onReport}
        />
      )}
    </View>
  )
}
