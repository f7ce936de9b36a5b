const DOUBLE_TAP_TIMEOUT_MS = 300
const DOUBLE_TAP_DISTANCE = 24

/** True if `tap` repeats `previousTap`. Both are the `nativeEvent` of a press. */
export function isRepeatedTap(tap, previousTap) {
  const distance = Math.hypot(tap.pageX - previousTap.pageX, tap.pageY - previousTap.pageY)
  return (
    tap.timestamp - previousTap.timestamp < DOUBLE_TAP_TIMEOUT_MS && distance < DOUBLE_TAP_DISTANCE
  )
}
