import './global.css'

import { ExpoRoot } from 'expo-router'
import { preventAutoHideAsync } from 'expo-splash-screen'

import { AppProviders } from '@/components/shell/AppProviders'

const routes = require.context('./app')

preventAutoHideAsync()

/** The root component. An entry point can pass a `pushChannel` and override `apiUrl`. */
export function App({ apiUrl, pushChannel }) {
  return (
    <AppProviders apiUrl={apiUrl} pushChannel={pushChannel}>
      <ExpoRoot context={routes} />
    </AppProviders>
  )
}
