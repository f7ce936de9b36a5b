import { useEffect, useState } from 'react'
import { Keyboard, View } from 'react-native'
import { useSelector } from 'react-redux'

import { EventSummary } from '@/components/events/EventSummary'
import { WaitingRoundNotice } from '@/components/events/WaitingRoundNotice'
import { FeedbackScreen } from '@/components/feedback/FeedbackScreen'
import { ReportSheet } from '@/components/safety/ReportSheet'
import { isCameraPhase, selectMeeting } from '@/lib/meeting/selectors'
import { useMeetingActions } from '@/lib/meeting/use-meeting-actions'

import { CameraStage } from './CameraStage'
import { NoMatchScreen } from './NoMatchScreen'
import { NoShowScreen } from './NoShowScreen'
import { ProblemScreen } from './ProblemScreen'

// A WebView can keep the camera open after it unmounts, so the page gets time to stop its tracks.
const CAPTURE_RELEASE_MS = 400

const SCREENS_BY_PHASE = {
  problem: ProblemScreen,
  no_match: NoMatchScreen,
  no_show: NoShowScreen,
  feedback: FeedbackScreen,
  event_summary: EventSummary,
}

/** Returns true while `isActive` is true, and for `delayMs` afterwards. */
function useDelayedRelease(isActive, delayMs) {
  const [wasActive, setWasActive] = useState(isActive)
  if (isActive && !wasActive) setWasActive(true)
  useEffect(() => {
    if (isActive) return undefined
    const timer = setTimeout(() => setWasActive(false), delayMs)
    return () => clearTimeout(timer)
  }, [isActive, delayMs])
  return wasActive
}

/** Draws the meeting reducer's phase over the navigator. */
export function MeetingLayer() {
  const meeting = useSelector(selectMeeting)
  const { phase, call } = meeting
  const { dismissCall } = useMeetingActions()
  const isStageMounted = useDelayedRelease(isCameraPhase(phase), CAPTURE_RELEASE_MS)
  // Held here so that the report form outlives the call.
  const [reportedCall, setReportedCall] = useState(null)
  // An event's next call waits for the report form to close, instead of going live with no media.
  const isCallHeld =
    phase === 'call' && reportedCall !== null && reportedCall.callId !== call.callId
  const isIdle = phase === 'idle'
  const PhaseScreen = SCREENS_BY_PHASE[phase]
  const reportCall = () => setReportedCall(call)

  useEffect(() => {
    if (!isIdle) Keyboard.dismiss()
  }, [isIdle])

  return (
    <>
      {isStageMounted && (
        <CameraStage
          meeting={meeting}
          isPaused={reportedCall !== null}
          isCallHeld={isCallHeld}
          onReport={reportCall}
        />
      )}
      {PhaseScreen && (
        <View role="main" className="absolute inset-0">
          <PhaseScreen {...meeting} onReport={reportCall} />
        </View>
      )}
      {reportedCall && (
        <ReportSheet
          member={reportedCall.partner}
          callId={reportedCall.callId}
          notice={isCallHeld && <WaitingRoundNotice call={call} />}
          onSubmitted={() => dismissCall(reportedCall.callId)}
          onClose={() => setReportedCall(null)}
        />
      )}
    </>
  )
}
