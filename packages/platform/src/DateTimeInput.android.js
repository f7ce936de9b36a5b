import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import moment from 'moment'
import { Pressable, Text } from 'react-native'

export function DateTimeInput({ label, value, onChange, className }) {
  // Android has no combined dialog, so the time dialog follows the date dialog.
  function openTimeDialog(date) {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: date,
      onChange: (event, dateTime) => event.type === 'set' && onChange(dateTime),
    })
  }

  function openDateDialog() {
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      minimumDate: new Date(),
      onChange: (event, date) => event.type === 'set' && openTimeDialog(date),
    })
  }

  const text = moment(value).format('ddd D MMM YYYY, HH:mm')
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${text}`}
      onPress={openDateDialog}
      className="active:opacity-70"
    >
      <Text className={className}>{text}</Text>
    </Pressable>
  )
}
