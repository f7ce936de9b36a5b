import { router } from 'expo-router'

import { Avatar, ListRow } from '@/components/ui'
import { joinDetails } from '@/lib/format'

/** A member's photo, name and position. It opens their profile unless `onPress` is overridden. */
export function MemberRow({ member, ...props }) {
  return (
    <ListRow
      leading={<Avatar member={member} />}
      title={member.displayName}
      caption={joinDetails(member.role, member.company)}
      lineLimit={1}
      onPress={() => router.push(`/profile/${member.userId}`)}
      {...props}
    />
  )
}
