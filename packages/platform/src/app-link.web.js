import Constants from 'expo-constants'

export function openInInstalledApp(path) {
  window.location.assign(`${Constants.expoConfig.scheme}://${path}`)
}
