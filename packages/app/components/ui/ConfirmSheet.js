import { Button } from './Button'
import { ErrorText } from './ErrorText'
import { Sheet } from './Sheet'
import { Text } from './Text'

/** Asks before a destructive action. `mutation`, if given, supplies the progress and error. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  mutation,
  onConfirm,
  onClose,
}) {
  const footer = (
    <>
      <ErrorText error={mutation?.error} />
      <Button
        variant="danger"
        label={confirmLabel}
        isLoading={mutation?.isPending}
        onPress={onConfirm}
      />
      <Button variant="secondary" label={cancelLabel} onPress={onClose} />
    </>
  )
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Text color="secondary">{message}</Text>
    </Sheet>
  )
}
