// The room page. Embedded without a ticket it is the self-preview, and the app hands it a
// `roomUrl` at the match. Opened at a `roomUrl`, it joins that call by itself.
import { createCallSession, prepareTransports, REJOIN_DELAY_MS } from './call-session.js'
import { postStatus, subscribeToControls } from './frame-bridge.js'
import { createLocalMedia } from './local-media.js'
import { renderView } from './view.js'

const isOpenedWithTicket = location.hash !== ''
const localMedia = createLocalMedia({ onChange: updatePage })
let preparedTransports = prepareTransports()
let session = null
let controls = {
  roomUrl: null,
  isCapturing: false,
  isMicrophoneOn: true,
  isCameraOn: true,
  isPaused: false,
  previewBottomOffset: 20,
}

function updatePage() {
  if (session?.isClosed() && isOpenedWithTicket) localMedia.stopCapture()

  const { tracks } = localMedia
  if (tracks.audio) tracks.audio.enabled = controls.isMicrophoneOn && !controls.isPaused
  if (tracks.video) tracks.video.enabled = controls.isCameraOn && !controls.isPaused

  const link = session?.getLink()
  const isLive = session?.isLive() ?? false
  if (isLive) link?.sendTracks(tracks)
  renderView({ controls, localTracks: tracks, remoteTracks: link?.remoteTracks, isLive })
  postStatus({
    ...localMedia.status,
    pageId: performance.timeOrigin,
    isConnected: session?.isConnected() ?? false,
    isPartnerMicrophoneOn: link?.remoteEnabledKinds.audio ?? true,
    isPartnerCameraOn: link?.remoteEnabledKinds.video ?? true,
  })
}

// A device that lost the call can reconnect and take the seat just before it learns that.
function scheduleRejoin() {
  if (isOpenedWithTicket) return
  const evictedSession = session
  setTimeout(() => session === evictedSession && switchRoom(controls.roomUrl), REJOIN_DELAY_MS)
}

function switchRoom(roomUrl) {
  session?.close()
  session = null
  preparedTransports ??= prepareTransports()
  if (!roomUrl) return
  const ticket = new URL(roomUrl).hash.slice(1)
  session = createCallSession({
    ...preparedTransports,
    ticket,
    onChange: updatePage,
    onEvicted: scheduleRejoin,
  })
  preparedTransports = null
}

function applyControls(nextControls) {
  const hasRoomChanged = nextControls.roomUrl !== controls.roomUrl
  controls = nextControls
  // Android delivers no message from a backgrounded app, so the page also checks for itself.
  const isAppInBackground = Boolean(window.ReactNativeWebView) && document.hidden
  if (controls.isCapturing && !isAppInBackground) localMedia.startCapture()
  else localMedia.stopCapture()
  if (hasRoomChanged) switchRoom(controls.roomUrl)
  updatePage()
}

document.addEventListener('visibilitychange', () => applyControls(controls))
subscribeToControls(applyControls)
applyControls(
  isOpenedWithTicket ? { ...controls, roomUrl: location.href, isCapturing: true } : controls,
)
