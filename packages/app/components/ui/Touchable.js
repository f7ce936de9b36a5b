import { Pressable } from 'react-native'

import { usePressHandler } from '@/lib/use-press-handler'

/** A Pressable that dims while pressed and calls `onPress` with no arguments. */
export function Touchable({ role = 'button', onPress, className = '', ...props }) {
  const handlePress = usePressHandler(onPress)

  // React Native for Web activates only buttons with the space bar.
  function handleKeyDown(event) {
    if (event.key !== ' ' || role === 'button' || props.disabled) return
    event.preventDefault()
    onPress()
  }

  return (
    <Pressable
      role={role}
      onPress={handlePress}
      onKeyDown={handleKeyDown}
      className={`active:opacity-70 ${className}`}
      {...props}
    />
  )
}
