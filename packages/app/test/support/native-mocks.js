// Replaces native modules and the socket client. The platform package's own files run unmocked.
jest.mock('socket.io-client', () => ({ io: jest.fn() }))
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
)
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'))
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}))
jest.mock('expo-crypto', () => ({ getRandomBytes: (length) => new Uint8Array(length) }))
jest.mock('expo-camera', () => ({
  Camera: {
    requestCameraPermissionsAsync: jest.fn(),
    requestMicrophonePermissionsAsync: jest.fn(),
  },
}))
jest.mock('expo-secure-store', () => ({
  getItem: jest.fn(),
  setItem: jest.fn(),
  deleteItemAsync: jest.fn(),
}))

jest.mock('react-native-mmkv-storage', () => {
  const storage = { getString: jest.fn(), setString: jest.fn(), removeItem: jest.fn() }
  return {
    MMKVLoader: jest.fn(() => ({ encryptWithCustomKey: () => ({ initialize: () => storage }) })),
  }
})

jest.mock('react-native-webview', () => ({ WebView: require('./MockWebView').MockWebView }))
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker')
