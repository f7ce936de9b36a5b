import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { Button, ErrorText, Text } from '@/components/ui'
import { formatDateTime, joinDetails } from '@/lib/format'
import { messageDiscarded } from '@/lib/outbox/slice'

function DeliveryStatus({ message, isOwn }) {
  const dispatch = useDispatch()
  if (message.refusal) {
    return (
      <>
        <ErrorText error={{ message: `Not sent. ${message.refusal}` }} />
        <Button
          isCompact
          variant="plain"
          label="Delete message"
          onPress={() => dispatch(messageDiscarded(message))}
        />
      </>
    )
  }
  const status = message.sentAt
    ? joinDetails(formatDateTime(message.sentAt), isOwn && message.readAt && 'Read')
    : 'Pending'
  return (
    <Text variant="caption" color="muted">
      {status}
    </Text>
  )
}

/** `message` is a stored message, or an outbox message, which has no `sentAt`. */
export function MessageBubble({ message, isOwn }) {
  const isHighlighted = isOwn && Boolean(message.sentAt)
  return (
    <View className={`gap-1 ${isOwn ? 'items-end' : 'items-start'}`}>
      <View
        className={`max-w-[85%] rounded-card px-3.5 py-2 ${isHighlighted ? 'bg-accent' : 'bg-raised'}`}
      >
        <Text selectable color={isHighlighted ? 'onAccent' : 'primary'}>
          {message.body}
        </Text>
      </View>
      <DeliveryStatus message={message} isOwn={isOwn} />
    </View>
  )
}
