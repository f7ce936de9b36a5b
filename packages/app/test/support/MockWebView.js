import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react'
import { View } from 'react-native'

/** Behaves like a room page whose camera opens at once. Its `controls` prop is the last message. */
export function MockWebView({ ref, onMessage, ...props }) {
  const [controls, setControls] = useState({})
  useImperativeHandle(ref, () => ({ postMessage: (text) => setControls(JSON.parse(text)) }))

  const postStatus = useEffectEvent((capture) => {
    const status = {
      pageId: 1,
      capture,
      isMicrophoneDetected: true,
      isConnected: true,
      isPartnerMicrophoneOn: true,
      isPartnerCameraOn: true,
    }
    onMessage({ nativeEvent: { data: JSON.stringify(status) } })
  })
  useEffect(() => postStatus(controls.isCapturing ? 'ready' : 'idle'), [controls.isCapturing])

  return <View testID="room-frame" controls={controls} {...props} />
}
