import { Button, ErrorText, ListRow } from '@/components/ui'
import { useApiMutation, useApiQuery } from '@/lib/api/hooks'

/** Offers the connection request of `callId` to a member who did not send it from Feedback. */
export function ConnectFooter({ callId }) {
  const connectionState = useApiQuery('getCall', { params: { id: callId } }).data?.connectionState
  const request = useApiMutation('createConnectionRequest', { invalidates: ['connections'] })
  if (connectionState === 'requested') {
    return <ListRow icon="user-check" title="Connection request sent" />
  }
  if (connectionState !== 'none') return null
  return (
    <>
      <ErrorText error={request.error} />
      <Button
        icon="user-plus"
        label="Send connection request"
        isLoading={request.isPending}
        onPress={() => request.mutate({ body: { callId } })}
      />
    </>
  )
}
