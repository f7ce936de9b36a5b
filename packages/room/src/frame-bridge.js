// Exchanges messages with the app, which embeds this page in a WebView or an iframe.
import { frameControlsMessage, parseFrameMessage } from '@demitasse/protocol/frame'

let lastPostedText = null

export function postStatus(status) {
  const text = JSON.stringify(status)
  if (text === lastPostedText) return
  lastPostedText = text
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text)
  // The server's frame-ancestors policy limits the parent to the web client.
  else window.parent.postMessage(text, '*')
}

export function subscribeToControls(onControls) {
  function handleMessage(event) {
    // A WebView's messages have no source.
    if (event.source !== null && event.source !== window.parent) return
    const controls = parseFrameMessage(frameControlsMessage, event.data)
    if (controls) onControls(controls)
  }
  window.addEventListener('message', handleMessage)
  // Android's WebView dispatches on `document`.
  document.addEventListener('message', handleMessage)
}
