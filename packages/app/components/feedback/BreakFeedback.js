import { useEffect, useEffectEvent } from 'react'
import { View } from 'react-native'

import { Button, ErrorText, Text } from '@/components/ui'
import { getShortName } from '@/lib/format'
import { useMeetingActions } from '@/lib/meeting/use-meeting-actions'

import { FeedbackFields } from './FeedbackFields'
import { useFeedback } from './use-feedback'

/** Feedback inside an event's break. The draft is submitted if the next round interrupts it. */
export function BreakFeedback({ call, onReport }) {
  const { dismissCall } = useMeetingActions()
  const feedback = useFeedback(call.callId, { onSubmitted: () => dismissCall(call.callId) })
  const { submission } = feedback

  const submitDraft = useEffectEvent(() => {
    if (submission.isIdle || submission.isError) submission.mutate()
  })
  useEffect(() => () => submitDraft(), [])

  return (
    <>
      <Text
        variant="bodyStrong"
        isCentered
      >{`How was your call with ${getShortName(call.partner)}?`}</Text>
      <FeedbackFields partner={call.partner} feedback={feedback} />
      <ErrorText error={submission.error} isCentered />
      <View className="flex-row gap-3">
        <Button
          variant="secondary"
          icon="flag"
          label="Report"
          onPress={onReport}
          className="flex-1"
        />
        <Button
          label="Done"
          isLoading={submission.isPending}
          onPress={submission.mutate}
          className="flex-1"
        />
      </View>
    </>
  )
}
