import { frameStatusMessage, parseFrameMessage } from '@demitasse/protocol/frame'
import { useCallback, useEffect, useState } from 'react'

const LOAD_TIMEOUT_MS = 8000

/**
 * The platform-independent half of RoomFrame. It posts `controls` through `postText` whenever they
 * change or a new page reports, and changes `frameKey` to remount a page that stays silent.
 */
export function useFrameLink({ controls, onStatus, postText }) {
  const [frameKey, setFrameKey] = useState(0)
  const [pageId, setPageId] = useState(null)
  const controlsText = JSON.stringify(controls)

  const remountFrame = useCallback(() => {
    setPageId(null)
    setFrameKey((key) => key + 1)
  }, [])

  const receiveText = useCallback(
    (text) => {
      const status = parseFrameMessage(frameStatusMessage, text)
      if (!status) return
      setPageId(status.pageId)
      onStatus(status)
    },
    [onStatus],
  )

  useEffect(() => {
    if (pageId !== null) postText(controlsText)
  }, [pageId, controlsText, postText])

  useEffect(() => {
    if (pageId !== null) return undefined
    const timer = setInterval(remountFrame, LOAD_TIMEOUT_MS)
    return () => clearInterval(timer)
  }, [pageId, remountFrame])

  return { frameKey, receiveText, remountFrame }
}
