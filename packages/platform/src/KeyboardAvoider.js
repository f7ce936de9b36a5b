import { KeyboardAvoidingView } from 'react-native'

export function KeyboardAvoider({ children }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  )
}
