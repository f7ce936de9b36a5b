import { router } from 'expo-router'
import { View } from 'react-native'

import { Button, ErrorText, ListRow, PagedList, Text } from '@/components/ui'
import { useApiList, useApiMutation, useApiQuery } from '@/lib/api/hooks'
import { formatDateTime } from '@/lib/format'
import { describeNotification, getNotificationPath } from '@/lib/notifications'

const EMPTY_STATE = {
  icon: 'bell',
  title: 'No notifications',
  message: 'Matches, requests and event reminders show here.',
}

export function NotificationList() {
  const query = useApiList('listNotifications')
  const hasUnread = useApiQuery('getUnreadCounts').data?.notifications > 0
  const markRead = useApiMutation('markNotificationRead')
  const markAllRead = useApiMutation('markAllNotificationsRead', { invalidates: ['notifications'] })

  function openNotification(notification) {
    if (!notification.read) markRead.mutate({ params: { id: notification.id } })
    router.navigate(getNotificationPath(notification))
  }

  function renderNotification(notification) {
    const { icon, text } = describeNotification(notification)
    return (
      <ListRow
        icon={icon}
        iconColor={notification.read ? 'muted' : 'accent'}
        title={text}
        caption={formatDateTime(notification.createdAt)}
        trailing={
          notification.read ? null : (
            <Text variant="captionStrong" color="accent">
              New
            </Text>
          )
        }
        onPress={() => openNotification(notification)}
      />
    )
  }

  const header = (
    <View className="items-end">
      <Button
        isCompact
        variant="link"
        label="Mark all as read"
        isLoading={markAllRead.isPending}
        onPress={markAllRead.mutate}
      />
      <ErrorText error={markAllRead.error} />
    </View>
  )
  return (
    <PagedList
      query={query}
      header={hasUnread ? header : null}
      emptyState={EMPTY_STATE}
      renderItem={renderNotification}
    />
  )
}
