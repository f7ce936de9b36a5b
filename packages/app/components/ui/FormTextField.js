import { useController } from 'react-hook-form'

import { TextField } from './TextField'

/** A TextField bound to field `name` of a react-hook-form `form`. */
export function FormTextField({ form, name, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name })
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error}
      {...props}
    />
  )
}
