import { LIMITS } from '@demitasse/core'
import { supportTicketInput } from '@demitasse/protocol'

import {
  Button,
  FormScreen,
  FormTextField,
  Screen,
  ScrollContent,
  StateMessage,
} from '@/components/ui'
import { useApiMutation } from '@/lib/api/hooks'
import { goBack } from '@/lib/navigation'
import { useAccount } from '@/lib/session/account'
import { useSchemaForm } from '@/lib/use-schema-form'

export function SupportScreen() {
  const { user } = useAccount()
  const form = useSchemaForm(supportTicketInput, { subject: '', body: '' })
  const ticket = useApiMutation('createSupportTicket')

  if (ticket.isSuccess) {
    return (
      <Screen title="Contact support" footer={<Button label="Done" onPress={goBack} />}>
        <ScrollContent isCentered>
          <StateMessage
            icon="check"
            title="Message sent"
            message={`We will reply to ${user.email}.`}
          />
        </ScrollContent>
      </Screen>
    )
  }

  return (
    <FormScreen title="Contact support" form={form} mutation={ticket} submitLabel="Send message">
      <FormTextField form={form} name="subject" label="Subject" />
      <FormTextField
        form={form}
        name="body"
        label="Message"
        placeholder="How can we help?"
        multiline
        characterLimit={LIMITS.ticketBodyLength}
      />
    </FormScreen>
  )
}
