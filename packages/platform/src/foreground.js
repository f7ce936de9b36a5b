import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

// iOS reports `inactive` during a permission prompt, while the app is still on screen.
export function isForeground() {
  return AppState.currentState !== 'background'
}

export function subscribeToForeground(onChange) {
  const subscription = AppState.addEventListener('change', () => onChange(isForeground()))
  return () => subscription.remove()
}

export function useIsForeground() {
  return useSyncExternalStore(subscribeToForeground, isForeground)
}
