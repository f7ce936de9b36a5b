import { ApiError } from '@demitasse/protocol'
import { useEffect, useState } from 'react'
import { useDispatch } from 'react-redux'

import { meetingActions } from './slice'

const CAPTURE_FAILURES = ['denied', 'missing', 'busy']
const PAGE_LOAD_TIMEOUT_MS = 20_000

/**
 * Holds the room page's status and reports it to the reducer. `isWaiting` is true while the camera
 * is needed outside a call; in a call the page keeps retrying, because the credit is already spent.
 */
export function useRoomStatus({ startStep, isWaiting }) {
  const dispatch = useDispatch()
  const [roomStatus, setRoomStatus] = useState({})
  const { capture } = roomStatus
  const hasCaptureProblem = CAPTURE_FAILURES.includes(capture)

  useEffect(() => {
    if (hasCaptureProblem && isWaiting) dispatch(meetingActions.problemOccurred({ kind: capture }))
    if (capture === 'ready' && startStep === 'preview') dispatch(meetingActions.previewStarted())
  }, [capture, dispatch, hasCaptureProblem, isWaiting, startStep])

  useEffect(() => {
    if (capture || startStep !== 'preview') return undefined
    const problem = { kind: 'refused', message: new ApiError('service_unavailable').message }
    const timer = setTimeout(
      () => dispatch(meetingActions.problemOccurred(problem)),
      PAGE_LOAD_TIMEOUT_MS,
    )
    return () => clearTimeout(timer)
  }, [capture, dispatch, startStep])

  return [{ ...roomStatus, hasCaptureProblem }, setRoomStatus]
}
