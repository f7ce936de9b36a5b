import { COLORS } from '@demitasse/core'
import DateTimePicker from '@react-native-community/datetimepicker'

export function DateTimeInput({ label, value, onChange }) {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="datetime"
      display="compact"
      themeVariant="dark"
      accentColor={COLORS.accent}
      value={value}
      minimumDate={new Date()}
      onChange={(event, date) => date && onChange(date)}
      style={{ alignSelf: 'flex-start' }}
    />
  )
}
