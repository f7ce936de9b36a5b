import { LiveText } from './LiveText'

/** Shows `error.message`, or nothing when there is no error. */
export function ErrorText({ error, ...props }) {
  if (!error?.message) return null
  return (
    <LiveText role="alert" variant="detail" color="error" {...props}>
      {error.message}
    </LiveText>
  )
}
