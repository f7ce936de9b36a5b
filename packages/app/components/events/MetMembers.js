import { MemberRow } from '@/components/profile/MemberRow'
import { Button, ErrorText, QueryContent, Section, Text } from '@/components/ui'
import { useApiList, useApiMutation } from '@/lib/api/hooks'

const STATE_LABELS = { requested: 'Request sent', connected: 'Connected', unavailable: '' }

function MetMemberRow({ callId, partner, connectionState }) {
  const request = useApiMutation('createConnectionRequest', { invalidates: ['connections'] })
  const trailing =
    connectionState === 'none' ? (
      <Button
        isCompact
        label="Connect"
        aria-label={`Connect with ${partner.displayName}`}
        isLoading={request.isPending}
        onPress={() => request.mutate({ body: { callId } })}
      />
    ) : (
      <Text variant="caption" color="secondary">
        {STATE_LABELS[connectionState]}
      </Text>
    )
  return (
    <>
      <MemberRow member={partner} trailing={trailing} onPress={null} />
      <ErrorText error={request.error} />
    </>
  )
}

/** Everyone the member met at an event, with any connection request not yet sent. */
export function MetMembers({ eventId }) {
  const query = useApiList('listEventPartners', { params: { id: eventId } })
  return (
    <Section title="People you met">
      <QueryContent query={query}>
        {(items) =>
          items.length > 0 ? (
            items.map((item) => <MetMemberRow key={item.callId} {...item} />)
          ) : (
            <Text variant="detail" color="muted">
              You have had no calls at this event.
            </Text>
          )
        }
      </QueryContent>
    </Section>
  )
}
