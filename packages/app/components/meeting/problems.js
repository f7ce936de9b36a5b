import { PERMISSION_INSTRUCTIONS } from '@demitasse/platform'

/** What to show for each `problem.kind` of the meeting state. */
export const PROBLEMS = {
  denied: {
    icon: 'video-off',
    title: 'Camera and microphone are needed',
    message: `Your partner has to see and hear you, so a search cannot start without them. ${PERMISSION_INSTRUCTIONS}`,
  },
  missing: {
    icon: 'camera-off',
    title: 'No camera or microphone found',
    message: 'Connect a camera and a microphone, then try again.',
  },
  busy: {
    icon: 'camera-off',
    title: 'Your camera or microphone is busy',
    message: 'Close any other app or call that is using it, then try again.',
  },
  refused: { icon: 'alert-circle', title: 'We could not start' },
}
