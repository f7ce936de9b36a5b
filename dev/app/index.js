// The app's development entry point.
import '@expo/metro-runtime'

import { App } from '@demitasse/app/App'
import { registerRootComponent } from 'expo'
import Constants from 'expo-constants'

import { localPushChannel } from './local-push-channel'

function DevelopmentApp() {
  return <App apiUrl={Constants.expoConfig.extra.apiUrl} pushChannel={localPushChannel} />
}

registerRootComponent(DevelopmentApp)
