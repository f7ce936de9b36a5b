import { joinRequestInput } from '@demitasse/protocol'
import { router } from 'expo-router'

import { FormScreen, FormTextField, Text } from '@/components/ui'
import { useApiMutation } from '@/lib/api/hooks'
import { useSchemaForm } from '@/lib/use-schema-form'

export function JoinChapterScreen() {
  const form = useSchemaForm(joinRequestInput, { inviteCode: '' })
  const joinRequest = useApiMutation('createJoinRequest', {
    invalidates: ['chapters'],
    onError: ({ code, message }) =>
      code === 'invalid_invite' && form.setError('inviteCode', { message }),
  })
  return (
    <FormScreen
      title="Join a chapter"
      form={form}
      mutation={joinRequest}
      submitLabel="Ask to join"
      onSaved={({ chapterId }) => router.replace(`/chapter/${chapterId}`)}
    >
      <FormTextField
        form={form}
        name="inviteCode"
        label="Invite link or code"
        placeholder="Paste it here"
        multiline
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Text variant="detail" color="muted">
        You can paste the whole message that the invite came in.
      </Text>
    </FormScreen>
  )
}
