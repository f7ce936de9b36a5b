import { useState } from 'react'

import { RequestCard } from '@/components/inbox/RequestCard'
import { ReportSheet } from '@/components/safety/ReportSheet'
import { NextPageControl, Section } from '@/components/ui'
import { useApiList } from '@/lib/api/hooks'

const JOIN_REQUEST = {
  acceptRoute: 'approveJoinRequest',
  declineRoute: 'declineJoinRequest',
  acceptLabel: 'Approve',
  topic: 'chapters',
}

export function JoinRequests({ chapterId }) {
  const query = useApiList('listJoinRequests', { params: { id: chapterId } })
  const [reportedMember, setReportedMember] = useState(null)
  return (
    <>
      {query.data?.length > 0 && (
        <Section title="Pending requests">
          {query.data.map(({ userId, member }) => (
            <RequestCard
              key={userId}
              kind={JOIN_REQUEST}
              member={member}
              params={{ id: chapterId, userId }}
              onReport={setReportedMember}
            />
          ))}
          <NextPageControl query={query} />
        </Section>
      )}
      {reportedMember && (
        <ReportSheet member={reportedMember} onClose={() => setReportedMember(null)} />
      )}
    </>
  )
}
