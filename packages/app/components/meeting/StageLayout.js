import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { CallOverlay } from '@/components/call/CallOverlay'
import { EventLobby } from '@/components/events/EventLobby'
import { isCameraPhase } from '@/lib/meeting/selectors'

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
 * The layout of the phases that use the camera. `children`, the room frame, keeps its position in
 * the tree while it grows from the round self-preview to the full-screen call, so it never reloads.
 */
export function StageLayout({
  meeting,
  roomStatus,
  onReport,
  onPanelHeightChange,
  children,
  ...deviceProps
}) {
  const { phase, entry, call, event } = meeting
  const insets = useSafeAreaInsets()
  const previewSize = usePreviewSize(meeting)
  const isVisible = isCameraPhase(phase)
  const isInCall = phase === 'call'
  const previewAreaStyle = { height: previewSize * ANIMATION_SCALE, marginTop: previewSize / 5 }
  const previewStyle = { width: previewSize, height: previewSize, borderRadius: previewSize / 2 }

  return (
    <View
      role="main"
      collapsable={false}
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
          {children}
        </View>
      </View>
      {phase === 'preparing' && <PermissionPrompt />}
      {phase === 'searching' && <SearchDetails entry={entry} roomStatus={roomStatus} />}
      {phase === 'event_lobby' && (
        <EventLobby
          event={event}
          call={call}
          roomStatus={roomStatus}
          onReport={onReport}
          {...deviceProps}
        />
      )}
      {isInCall && (
        <CallOverlay
          key={call.callId}
          call={call}
          event={event}
          roomStatus={roomStatus}
          onReport={onReport}
          onPanelHeightChange={onPanelHeightChange}
          {...deviceProps}
        />
      )}
    </View>
  )
}
