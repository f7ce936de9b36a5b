import { View } from 'react-native'

import { MemberRow } from '@/components/profile/MemberRow'
import { Button, Card, ErrorText, IconButton } from '@/components/ui'
import { useApiMutation } from '@/lib/api/hooks'

/** A connection or join request. `kind` is `{acceptRoute, declineRoute, acceptLabel, topic}`. */
export function RequestCard({ kind, member, params, onReport }) {
  const invalidates = [kind.topic, 'notifications']
  const acceptance = useApiMutation(kind.acceptRoute, { invalidates })
  const refusal = useApiMutation(kind.declineRoute, { invalidates })
  return (
    <Card>
      <MemberRow member={member} surface="none" />
      <ErrorText error={acceptance.error ?? refusal.error} />
      <View className="flex-row gap-2">
        <Button
          isCompact
          label={kind.acceptLabel}
          isLoading={acceptance.isPending}
          isDisabled={refusal.isPending}
          onPress={() => acceptance.mutate({ params })}
          className="flex-1"
        />
        <Button
          isCompact
          variant="secondary"
          label="Decline"
          isLoading={refusal.isPending}
          isDisabled={acceptance.isPending}
          onPress={() => refusal.mutate({ params })}
          className="flex-1"
        />
        <IconButton
          icon="flag"
          label={`Report ${member.displayName}`}
          color="muted"
          onPress={() => onReport(member)}
        />
      </View>
    </Card>
  )
}
