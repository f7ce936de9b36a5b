// The app's development entry point.
import '@expo/metro-runtime'

import { App } from '@demitasse/app/App'
import { registerRootComponent } from 'expo'
import Constants from 'expo-constants'

import { localPushChannel } from './local-push-channel'

// `npm run dev` passes its address in the environment, because Metro caches the web's Expo config.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? Constants.expoConfig.extra.apiUrl

function DevelopmentApp() {
  return <App apiUrl={apiUrl} pushChannel={localPushChannel} />
}

registerRootComponent(DevelopmentApp)
