import { openInInstalledApp } from '@demitasse/platform'
import { codeRequestInput } from '@demitasse/protocol'
import { router } from 'expo-router'
import { Image, View } from 'react-native'
import { useSelector } from 'react-redux'

import logo from '@/assets/logo.png'
import { Button, ErrorText, FormTextField, ListRow, Text } from '@/components/ui'
import { useApiMutation } from '@/lib/api/hooks'
import { selectSession } from '@/lib/session/slice'
import { useSchemaForm } from '@/lib/use-schema-form'

function InviteNotice() {
  const { pendingInviteCode } = useSelector(selectSession)
  if (!pendingInviteCode) return null
  return (
    <ListRow
      icon="users"
      title="You have a chapter invite"
      caption="Sign in and we will send your request to join."
      trailing={
        openInInstalledApp && (
          <Button
            isCompact
            variant="link"
            label="Use app"
            onPress={() => openInInstalledApp(`join/${pendingInviteCode}`)}
          />
        )
      }
    />
  )
}

export function EmailStep({ initialEmail, onCodeSent }) {
  const form = useSchemaForm(codeRequestInput, { email: initialEmail })
  const codeRequest = useApiMutation('requestCode')
  const submitEmail = form.handleSubmit((body) =>
    codeRequest.mutate({ body }, { onSuccess: () => onCodeSent(body.email) }),
  )

  return (
    <>
      <View className="mb-4 items-center gap-2">
        <Image aria-hidden source={logo} style={{ width: 160, height: 160, marginBottom: -28 }} />
        <Text role="heading" variant="display">
          Demitasse
        </Text>
        <Text color="secondary" isCentered>
          Two minutes on video with someone new. Keep in touch if it clicks.
        </Text>
      </View>
      <InviteNotice />
      <FormTextField
        form={form}
        name="email"
        label="E-mail"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitEmail}
      />
      <ErrorText error={codeRequest.error} />
      <Button label="Send me a code" isLoading={codeRequest.isPending} onPress={submitEmail} />
      <View>
        <Text variant="caption" color="muted" isCentered>
          Free in early access, for people aged 18 and over.
        </Text>
        <Button
          isCompact
          variant="link"
          label="Guidelines and your data"
          onPress={() => router.push('/guidelines')}
        />
      </View>
    </>
  )
}
