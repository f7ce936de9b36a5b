/** True if `tap`, the `nativeEvent` of a press, repeats the previous one. */
export function isRepeatedTap(tap) {
  return tap.detail > 1
}
