const path = require('node:path')

const { COLORS, isSecureUrl } = require('@demitasse/core')

const { version } = require('./package.json')

const APP_ID = 'com.demitasse.app'
const CAPTURE_PERMISSIONS = {
  cameraPermission: 'Demitasse uses the camera so that your partner can see you in a call.',
  microphonePermission:
    'Demitasse uses the microphone so that your partner can hear you in a call.',
}

function readApiUrl() {
  const apiUrl = process.env.API_URL
  if (!apiUrl) return undefined
  if (!URL.canParse(apiUrl) || !isSecureUrl(apiUrl)) {
    throw new Error(`API_URL must be an https URL, or http on loopback; received "${apiUrl}"`)
  }
  return new URL(apiUrl).origin
}

module.exports = function createExpoConfig({ projectRoot }) {
  const resolveAsset = (name) =>
    `./${path.relative(projectRoot, path.join(__dirname, 'assets', name))}`
  return {
    name: 'Demitasse',
    slug: 'demitasse',
    scheme: 'demitasse',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: COLORS.background,
    primaryColor: COLORS.accent,
    icon: resolveAsset('icon.png'),
    platforms: ['ios', 'android', 'web'],
    ios: { bundleIdentifier: APP_ID },
    android: {
      package: APP_ID,
      // The cache's encryption key stays in the keystore, so a restored backup is unreadable.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: resolveAsset('logo.png'),
        backgroundColor: COLORS.background,
      },
      permissions: ['CAMERA', 'RECORD_AUDIO', 'MODIFY_AUDIO_SETTINGS', 'VIBRATE'],
    },
    web: { output: 'single', favicon: resolveAsset('favicon.png'), themeColor: COLORS.background },
    experiments: { baseUrl: '/app' },
    extra: { apiUrl: readApiUrl() },
    plugins: [
      ['expo-router', { sitemap: false }],
      'expo-font',
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-camera', { ...CAPTURE_PERMISSIONS, barcodeScannerEnabled: false }],
      [
        'expo-image-picker',
        {
          ...CAPTURE_PERMISSIONS,
          photosPermission: 'Demitasse uses the picture you choose as your profile photo.',
        },
      ],
      [
        'expo-splash-screen',
        { image: resolveAsset('logo.png'), imageWidth: 200, backgroundColor: COLORS.background },
      ],
    ],
  }
}
