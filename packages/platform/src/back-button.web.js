import { useEffect } from 'react'

/** Calls `onBack` on the browser's history navigation while mounted. */
export function useBackButton(onBack) {
  useEffect(() => {
    const handlePopState = () => onBack()
    window.addEventListener('popstate', handlePopState)
    return () => window.removeEventListener('popstate', handlePopState)
  }, [onBack])
}
