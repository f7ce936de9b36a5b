import { useUnloadConfirmation } from '@demitasse/platform'
import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useEffect, useEffectEvent, useState } from 'react'

import { Button } from './Button'
import { ConfirmSheet } from './ConfirmSheet'
import { ErrorText } from './ErrorText'
import { Screen, ScrollContent } from './Screen'

const FIELD_ERROR = { message: 'Check the marked fields above.' }

/**
 * A screen that submits `form` as the `body` of `mutation`, and asks before discarding changes.
 * `onSaved(data)` runs after the discard guard is lifted, so it may navigate.
 */
export function FormScreen({
  form,
  mutation,
  params,
  submitLabel,
  onSaved,
  children,
  ...screenProps
}) {
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState(null)
  const { isDirty, errors } = form.formState
  const canLeave = screenProps.hasBackButton !== false
  const hasUnsavedChanges = isDirty && !mutation.isSuccess
  useUnloadConfirmation(hasUnsavedChanges)
  usePreventRemove(canLeave && hasUnsavedChanges, ({ data }) => setBlockedAction(data.action))

  const handleSaved = useEffectEvent(() => onSaved?.(mutation.data))
  useEffect(() => {
    if (mutation.isSuccess) handleSaved()
  }, [mutation.isSuccess])

  const footer = (
    <>
      <ErrorText error={Object.keys(errors).length > 0 ? FIELD_ERROR : mutation.error} />
      <Button
        label={submitLabel}
        isLoading={mutation.isPending}
        onPress={form.handleSubmit((body) => mutation.mutate({ params, body }))}
      />
    </>
  )

  return (
    <Screen footer={footer} {...screenProps}>
      <ScrollContent>{children}</ScrollContent>
      {blockedAction && (
        <ConfirmSheet
          title="Discard your changes?"
          message="What you typed has not been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  )
}
