import moment from 'moment'

const formatLocalTime = (date) => moment(date).format(moment.HTML5_FMT.DATETIME_LOCAL)

/** `onChange` receives an invalid Date while the field is incomplete. */
export function DateTimeInput({ label, value, onChange, className }) {
  return (
    <input
      type="datetime-local"
      aria-label={label}
      className={className}
      style={{ colorScheme: 'dark' }}
      min={formatLocalTime(new Date())}
      defaultValue={moment(value).isValid() ? formatLocalTime(value) : ''}
      onChange={(event) => onChange(new Date(event.target.value))}
    />
  )
}
