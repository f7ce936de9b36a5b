import { COLORS } from '@demitasse/core'
import { useCallback, useRef } from 'react'
import { WebView } from 'react-native-webview'

import { useIsForeground } from './foreground'
import { useFrameLink } from './frame-link'

/** Shows the room page of the server at `origin`. See `@demitasse/protocol/frame` for the messages. */
export function RoomFrame({ origin, controls, onStatus }) {
  const webViewRef = useRef(null)
  const isForeground = useIsForeground()
  const postText = useCallback((text) => webViewRef.current?.postMessage(text), [])
  const { frameKey, receiveText, remountFrame } = useFrameLink({
    // The system revokes capture in the background, so the page reopens it on return.
    controls: { ...controls, isCapturing: controls.isCapturing && isForeground },
    onStatus,
    postText,
  })
  const pageUrl = `${origin}/room`

  return (
    <WebView
      key={frameKey}
      ref={webViewRef}
      source={{ uri: pageUrl }}
      // Android grants capture to any origin, so the WebView may load only this page.
      onShouldStartLoadWithRequest={({ url }) => url === pageUrl}
      onMessage={({ nativeEvent }) => receiveText(nativeEvent.data)}
      onContentProcessDidTerminate={remountFrame}
      onRenderProcessGone={remountFrame}
      renderError={() => null}
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      mediaCapturePermissionGrantType="grantIfSameHostElseDeny"
      scrollEnabled={false}
      style={{ backgroundColor: COLORS.surface }}
    />
  )
}
