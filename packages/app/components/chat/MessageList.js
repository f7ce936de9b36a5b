import { useIsForeground } from '@demitasse/platform'
import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { FlatList } from 'react-native'
import { useSelector } from 'react-redux'

import {
  COLUMN_CLASSES,
  getPagingProps,
  QueryContent,
  ScrollContent,
  StateMessage,
} from '@/components/ui'
import { useApiList, useApiMutation } from '@/lib/api/hooks'
import { isRefusal } from '@/lib/api/query-client'
import { selectPhase } from '@/lib/meeting/selectors'
import { selectOutbox } from '@/lib/outbox/slice'
import { selectIsOffline, selectIsOnline } from '@/lib/realtime/slice'
import { useAccount } from '@/lib/session/account'

import { MessageBubble } from './MessageBubble'

/** Marks the thread read up to `sequence`, but only while the member can see it. */
function useReadReceipt(threadId, sequence) {
  const { mutate: markRead } = useApiMutation('markThreadRead')
  const isFocused = useIsFocused()
  const isForeground = useIsForeground()
  const canSend = useSelector((state) => selectIsOnline(state) && selectPhase(state) === 'idle')
  const isReading = isFocused && isForeground && canSend

  useEffect(() => {
    if (isReading && sequence) markRead({ params: { id: threadId }, body: { sequence } })
  }, [isReading, markRead, sequence, threadId])
}

/** The thread's last message as Inbox cached it, for a thread that is first opened offline. */
function useCachedMessages(threadId) {
  const threads = useApiList('listThreads', undefined, { enabled: false }).data ?? []
  return threads.filter(({ id }) => id === threadId).map((thread) => thread.lastMessage)
}

export function MessageList({ threadId }) {
  const { user } = useAccount()
  const query = useApiList('listMessages', { params: { id: threadId } })
  const cachedMessages = useCachedMessages(threadId)
  const isOffline = useSelector(selectIsOffline)
  const fallbackMessages = isOffline ? cachedMessages : []
  const storedMessages = isRefusal(query.error) ? [] : (query.data ?? fallbackMessages)
  const isOwn = (message) => message.senderId === user.id
  useReadReceipt(
    threadId,
    storedMessages.find((message) => !isOwn(message) && !message.readAt)?.sequence,
  )

  const storedClientIds = new Set(storedMessages.filter(isOwn).map((message) => message.clientId))
  const unsentMessages = useSelector(selectOutbox).filter(
    (message) => message.threadId === threadId && !storedClientIds.has(message.clientId),
  )
  const messages = [...unsentMessages.reverse(), ...storedMessages]

  if (messages.length === 0) {
    return (
      <QueryContent query={query}>
        {() => (
          <ScrollContent isCentered>
            <StateMessage
              icon="message-circle"
              title="Say hello"
              message="Pick up where your call left off."
            />
          </ScrollContent>
        )}
      </QueryContent>
    )
  }

  return (
    <FlatList
      inverted
      tabIndex={0}
      data={messages}
      initialNumToRender={15}
      keyExtractor={(message) => `${message.senderId}:${message.clientId}`}
      renderItem={({ item }) => <MessageBubble message={item} isOwn={isOwn(item)} />}
      contentContainerClassName={`${COLUMN_CLASSES} gap-2 py-3`}
      keyboardShouldPersistTaps="handled"
      {...getPagingProps(query)}
    />
  )
}
