import { useCallback, useEffect, useRef } from 'react'

import { useFrameLink } from './frame-link'

/** Shows the room page of the server at `origin`. See `@demitasse/protocol/frame` for the messages. */
export function RoomFrame({ origin, controls, onStatus }) {
  const iframeRef = useRef(null)
  const postText = useCallback(
    (text) => iframeRef.current.contentWindow.postMessage(text, origin),
    [origin],
  )
  const { frameKey, receiveText } = useFrameLink({ controls, onStatus, postText })

  useEffect(() => {
    function handleMessage(event) {
      if (event.origin === origin && event.source === iframeRef.current?.contentWindow) {
        receiveText(event.data)
      }
    }
    window.addEventListener('message', handleMessage)
    return () => window.removeEventListener('message', handleMessage)
  }, [origin, receiveText])

  return (
    <iframe
      key={frameKey}
      ref={iframeRef}
      title="Video"
      src={`${origin}/room`}
      allow="camera; microphone; autoplay"
      tabIndex={-1}
      style={{ width: '100%', height: '100%', border: 0 }}
    />
  )
}
