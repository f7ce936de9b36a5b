const localVideo = document.querySelector('#local-video')
const remoteVideo = document.querySelector('#remote-video')
const remoteAudio = document.querySelector('#remote-audio')

for (const video of [localVideo, remoteVideo]) {
  video.addEventListener('loadeddata', () => video.classList.add('playing'))
  video.addEventListener('emptied', () => video.classList.remove('playing'))
}

function attachTrack(element, track = null) {
  const currentTrack = element.srcObject?.getTracks()[0] ?? null
  if (currentTrack !== track) element.srcObject = track && new MediaStream([track])
}

export function renderView({ controls, localTracks, remoteTracks, isLive }) {
  document.body.classList.toggle('in-call', controls.roomUrl !== null)
  document.body.style.setProperty('--preview-bottom-offset', `${controls.previewBottomOffset}px`)
  attachTrack(localVideo, localTracks.video)
  attachTrack(remoteVideo, remoteTracks?.video)
  attachTrack(remoteAudio, remoteTracks?.audio)

  // A modified partner page could send before the call is live.
  const isRemoteConcealed = controls.isPaused || !isLive
  localVideo.classList.toggle('concealed', !localTracks.video?.enabled)
  remoteVideo.classList.toggle('concealed', isRemoteConcealed)
  remoteAudio.muted = isRemoteConcealed
}
