// Applies chat events to cached message pages, which avoids refetching every loaded page.
import { getQueryKey, invalidateTopics } from '@/lib/api/query-client'

function updatePages(queryClient, threadId, transformPages) {
  const queryKey = getQueryKey('listMessages', { params: { id: threadId } })
  queryClient.setQueryData(
    queryKey,
    (data) => data && { ...data, pages: transformPages(data.pages) },
  )
  // A response in progress would overwrite the change.
  if (queryClient.isFetching({ queryKey })) invalidateTopics(queryClient, ['messages'])
  invalidateTopics(queryClient, ['threads', 'notifications'])
}

export function cacheMessage(queryClient, message) {
  updatePages(queryClient, message.threadId, (pages) => {
    if (pages.some((page) => page.items.some(({ id }) => id === message.id))) return pages
    const [firstPage, ...olderPages] = pages
    const items = [message, ...firstPage.items].sort(
      (first, second) => second.sequence - first.sequence,
    )
    return [{ ...firstPage, items }, ...olderPages]
  })
}

export function cacheReadReceipt(queryClient, { threadId, readerId, sequence, readAt }) {
  function markRead(message) {
    const isNewlyRead =
      !message.readAt && message.senderId !== readerId && message.sequence <= sequence
    return isNewlyRead ? { ...message, readAt } : message
  }
  updatePages(queryClient, threadId, (pages) =>
    pages.map((page) => ({ ...page, items: page.items.map(markRead) })),
  )
}
