import { Camera } from 'expo-camera'

export { openSettings as openPermissionSettings } from 'expo-linking'

export const PERMISSION_INSTRUCTIONS = 'Turn on Camera and Microphone for Demitasse in Settings.'

/** Asks for the camera and microphone. Returns 'granted' or 'denied'. */
export async function requestMediaAccess() {
  const camera = await Camera.requestCameraPermissionsAsync()
  const microphone = await Camera.requestMicrophonePermissionsAsync()
  return camera.granted && microphone.granted ? 'granted' : 'denied'
}
