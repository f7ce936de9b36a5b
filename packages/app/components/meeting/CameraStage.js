import { RoomFrame, useKeepAwake } from '@demitasse/platform'
import { useState } from 'react'

import { isCameraPhase } from '@/lib/meeting/selectors'
import { useRoomStatus } from '@/lib/meeting/use-room-status'
import { useRuntime } from '@/lib/runtime-context'

import { StageLayout } from './StageLayout'

/** Owns the room frame and its controls. `meeting` is the reducer's state with its `phase`. */
export function CameraStage({ meeting, isPaused, isCallHeld, onReport }) {
  const { phase, startStep, call } = meeting
  const { apiUrl } = useRuntime()
  const [devices, setDevices] = useState({ isMicrophoneOn: true, isCameraOn: true })
  const [previewBottomOffset, setPreviewBottomOffset] = useState(0)
  const isCapturing = isCameraPhase(phase) && startStep !== 'permission'
  const isInCall = phase === 'call'
  const roomUrl = isInCall && !isCallHeld ? call.roomUrl : null
  const [roomStatus, setRoomStatus] = useRoomStatus({
    startStep,
    isWaiting: isCapturing && !isInCall,
  })
  useKeepAwake()

  return (
    <StageLayout
      meeting={meeting}
      roomStatus={roomStatus}
      onReport={onReport}
      onPanelHeightChange={setPreviewBottomOffset}
      devices={devices}
      onDevicesChange={setDevices}
    >
      <RoomFrame
        origin={apiUrl}
        controls={{ ...devices, roomUrl, isCapturing, isPaused, previewBottomOffset }}
        onStatus={setRoomStatus}
      />
    </StageLayout>
  )
}
