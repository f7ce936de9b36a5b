import { accountDeletionInput } from '@demitasse/protocol'
import { useDispatch } from 'react-redux'

import {
  Button,
  ErrorText,
  FormTextField,
  ListRow,
  Screen,
  ScrollContent,
  Text,
} from '@/components/ui'
import { useApiMutation } from '@/lib/api/hooks'
import { signedOut } from '@/lib/session/slice'
import { useSchemaForm } from '@/lib/use-schema-form'

export function DeleteAccountScreen() {
  const dispatch = useDispatch()
  const form = useSchemaForm(accountDeletionInput, { confirm: '' })
  const deletion = useApiMutation('deleteAccount', { onSuccess: () => dispatch(signedOut()) })

  const footer = (
    <>
      <ErrorText error={deletion.error} />
      <Button
        variant="danger"
        label="Delete my account"
        isLoading={deletion.isPending}
        onPress={form.handleSubmit((body) => deletion.mutate({ body }))}
      />
    </>
  )
  return (
    <Screen title="Delete account" footer={footer}>
      <ScrollContent>
        <Text>This cannot be undone.</Text>
        <ListRow
          icon="trash-2"
          title="What is erased"
          caption="Your profile, photo, e-mail address and date of birth. You leave your chapters. One you own passes to its longest-standing member, or is deleted if you were alone."
        />
        <ListRow
          icon="message-circle"
          title="What stays"
          caption="Messages you sent stay with their recipients, from “Deleted member”. Reports and support requests are kept."
        />
        <ListRow
          icon="shield"
          title="For everyone’s safety"
          caption="We keep a scrambled fingerprint of your address for 30 days, and longer only while a suspension, report or block stands. A new account with this address inherits those."
        />
        <FormTextField
          form={form}
          name="confirm"
          label="Type DELETE to confirm"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </ScrollContent>
    </Screen>
  )
}
