import { useEffect } from 'react'

import { useIsForeground } from './foreground'

/** Holds a wake lock while mounted. The browser releases it whenever the tab is hidden. */
export function useKeepAwake() {
  const isForeground = useIsForeground()
  useEffect(() => {
    if (!isForeground) return undefined
    // The browser refuses the lock in battery-saver mode.
    const lockPromise = navigator.wakeLock?.request().catch(() => null)
    return () => lockPromise?.then((lock) => lock?.release())
  }, [isForeground])
}
