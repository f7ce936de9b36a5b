import { useEffect } from 'react'
import { BackHandler } from 'react-native'

/** Calls `onBack` in place of Android's default back behavior while mounted. */
export function useBackButton(onBack) {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack()
      return true
    })
    return () => subscription.remove()
  }, [onBack])
}
