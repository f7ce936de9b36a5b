import { useBackButton } from '@demitasse/platform'

import { Avatar, Button, ErrorText, Screen, ScrollContent, StateMessage } from '@/components/ui'
import { getShortName } from '@/lib/format'
import { useMeetingActions } from '@/lib/meeting/use-meeting-actions'
import { goHome } from '@/lib/navigation'

import { FeedbackFields } from './FeedbackFields'
import { useFeedback } from './use-feedback'

export function FeedbackScreen({ call, event, onReport }) {
  const { dismissCall } = useMeetingActions()

  function closeFeedback() {
    dismissCall(call.callId)
    if (!event) goHome()
  }

  const feedback = useFeedback(call.callId, { onSubmitted: closeFeedback })
  const { submission } = feedback
  const name = getShortName(call.partner)
  useBackButton(submission.isError ? closeFeedback : submission.mutate)

  const footer = (
    <>
      <ErrorText error={submission.error} isCentered />
      <Button label="Done" isLoading={submission.isPending} onPress={submission.mutate} />
      {submission.error?.isRetryable && (
        <Button
          isCompact
          variant="secondary"
          label="Leave without sending"
          onPress={closeFeedback}
        />
      )}
      <Button isCompact variant="plain" icon="flag" label="Report" onPress={onReport} />
    </>
  )
  return (
    <Screen footer={footer}>
      <ScrollContent isCentered>
        <StateMessage
          isProminent
          leading={<Avatar isLarge member={call.partner} />}
          title={`How was your call with ${name}?`}
          message={`${name} will not see your rating.`}
        />
        <FeedbackFields partner={call.partner} feedback={feedback} />
      </ScrollContent>
    </Screen>
  )
}
