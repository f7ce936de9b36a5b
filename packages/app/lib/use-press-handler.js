import { isRepeatedTap } from '@demitasse/platform'
import { useId } from 'react'

let previousPress = { controlId: null, tap: {} }

/** Returns false for the second half of a double tap that began on another control. */
function acceptPress(controlId, tap) {
  if (controlId !== previousPress.controlId && isRepeatedTap(tap, previousPress.tap)) return false
  previousPress = { controlId, tap }
  return true
}

/** Wraps `onPress` so that a double tap cannot press the control that replaces its target. */
export function usePressHandler(onPress) {
  const controlId = useId()
  return (event) => {
    // A press by keyboard in a browser has no `nativeEvent`.
    if (acceptPress(controlId, event.nativeEvent ?? {})) onPress()
  }
}
