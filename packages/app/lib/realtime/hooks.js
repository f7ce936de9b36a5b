import { useEffect, useEffectEvent, useSyncExternalStore } from 'react'
import { useStore } from 'react-redux'

import { useRuntime } from '@/lib/runtime-context'

import { getServerTime } from './slice'

const TICK_INTERVAL_MS = 100

export function useServerEvent(name, handler) {
  const { socketLink } = useRuntime()
  const handleEvent = useEffectEvent(handler)
  useEffect(
    () => socketLink.subscribeToEvent(name, (payload) => handleEvent(payload)),
    [socketLink, name],
  )
}

function subscribeToTicks(onTick) {
  const timer = setInterval(onTick, TICK_INTERVAL_MS)
  return () => clearInterval(timer)
}

/** Seconds of server time until `timestamp`, rounded up and negative once past. Null without one. */
export function useSecondsUntil(timestamp) {
  const store = useStore()
  const getSeconds = () =>
    timestamp ? Math.ceil((Date.parse(timestamp) - getServerTime(store.getState())) / 1000) : null
  return useSyncExternalStore(subscribeToTicks, getSeconds)
}
