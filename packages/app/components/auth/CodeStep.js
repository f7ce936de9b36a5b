import { useBackButton } from '@demitasse/platform'
import { codeVerificationInput } from '@demitasse/protocol'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { Button, ErrorText, FormTextField, LiveText, StateMessage } from '@/components/ui'
import { useApiMutation } from '@/lib/api/hooks'
import { startSession } from '@/lib/session/start-session'
import { useSchemaForm } from '@/lib/use-schema-form'

export function CodeStep({ email, onBack }) {
  const dispatch = useDispatch()
  const form = useSchemaForm(codeVerificationInput, { email, code: '' })
  const codeRequest = useApiMutation('requestCode', { onSuccess: () => form.reset() })
  const verification = useApiMutation('verifyCode', {
    onSuccess: (session) => dispatch(startSession(session)),
  })
  const submitCode = form.handleSubmit((body) =>
    verification.mutate({ body }, { onError: ({ message }) => form.setError('code', { message }) }),
  )
  useBackButton(onBack)

  return (
    <>
      <StateMessage
        isProminent
        icon="mail"
        title="Check your e-mail"
        message={`We sent a six-digit code to ${email}.`}
      />
      <FormTextField
        form={form}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitCode}
      />
      <Button label="Continue" isLoading={verification.isPending} onPress={submitCode} />
      <ErrorText error={codeRequest.error} isCentered />
      {codeRequest.isSuccess && (
        <LiveText variant="detail" color="success" isCentered>
          A new code is on its way.
        </LiveText>
      )}
      <View>
        <Button
          isCompact
          variant="link"
          label="Send a new code"
          isLoading={codeRequest.isPending}
          onPress={() => codeRequest.mutate({ body: { email } })}
        />
        <Button isCompact variant="plain" label="Use another address" onPress={onBack} />
      </View>
    </>
  )
}
