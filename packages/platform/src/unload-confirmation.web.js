import { useEffect } from 'react'

/** While `isEnabled`, the browser asks before it reloads, closes or leaves the page. */
export function useUnloadConfirmation(isEnabled) {
  useEffect(() => {
    if (!isEnabled) return undefined
    const preventUnload = (event) => event.preventDefault()
    window.addEventListener('beforeunload', preventUnload)
    return () => window.removeEventListener('beforeunload', preventUnload)
  }, [isEnabled])
}
