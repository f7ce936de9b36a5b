import { useSyncExternalStore } from 'react'
import { Keyboard, KeyboardAvoidingView } from 'react-native'

function subscribeToKeyboard(onChange) {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map((name) =>
    Keyboard.addListener(name, onChange),
  )
  return () => subscriptions.forEach((subscription) => subscription.remove())
}

/** In an edge-to-edge window, KeyboardAvoidingView would keep some padding after the keyboard hides. */
export function KeyboardAvoider({ children }) {
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible())
  return (
    <KeyboardAvoidingView enabled={isKeyboardVisible} behavior="padding" style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  )
}
