import { COLORS, countCharacters } from '@demitasse/core'
import { TextInput, View } from 'react-native'

import { ErrorText } from './ErrorText'
import { Text } from './Text'

export const INPUT_CLASSES =
  'rounded-button border bg-raised px-4 py-3 font-regular text-body text-primary'

/** A label, an optional note at its right, and an error under `children`. */
export function Field({ label, note, error, className = '', children }) {
  return (
    <View className={`gap-1.5 ${className}`}>
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="label" color="secondary" className="shrink">
          {label}
        </Text>
        {Boolean(note) && (
          <Text variant="caption" color="muted">
            {note}
          </Text>
        )}
      </View>
      {children}
      <ErrorText error={error} />
    </View>
  )
}

export function Input({ label, hasError, className = '', ...props }) {
  return (
    <TextInput
      aria-label={label}
      aria-invalid={hasError}
      keyboardAppearance="dark"
      placeholderTextColor={COLORS.muted}
      selectionColor={COLORS.accent}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      className={`${INPUT_CLASSES} web:outline-none focus:border-accent ${hasError ? 'border-error' : 'border-line'} ${className}`}
      {...props}
    />
  )
}

/** `characterLimit` shows a counter. It never truncates, so pasted text is not lost. */
export function TextField({ label, note, error, characterLimit, className, ...props }) {
  const counter = characterLimit && `${countCharacters(props.value)}/${characterLimit}`
  return (
    <Field label={label} note={counter ?? note} error={error} className={className}>
      <Input
        label={label}
        hasError={Boolean(error)}
        className={props.multiline ? 'min-h-28' : ''}
        {...props}
      />
    </Field>
  )
}
