import { useState } from 'react'

import { ReportSheet } from '@/components/safety/ReportSheet'
import { PagedList } from '@/components/ui'
import { useApiList } from '@/lib/api/hooks'

import { RequestCard } from './RequestCard'

const CONNECTION_REQUEST = {
  acceptRoute: 'acceptConnectionRequest',
  declineRoute: 'declineConnectionRequest',
  acceptLabel: 'Accept',
  topic: 'connections',
}
const EMPTY_STATE = {
  icon: 'user-plus',
  title: 'No requests',
  message: 'When someone you met wants to connect, it shows here.',
}

export function RequestList() {
  const query = useApiList('listConnectionRequests')
  const [reportedRequest, setReportedRequest] = useState(null)
  return (
    <>
      <PagedList
        query={query}
        emptyState={EMPTY_STATE}
        renderItem={(request) => (
          <RequestCard
            kind={CONNECTION_REQUEST}
            member={request.member}
            params={{ id: request.id }}
            onReport={() => setReportedRequest(request)}
          />
        )}
      />
      {reportedRequest && (
        <ReportSheet
          member={reportedRequest.member}
          callId={reportedRequest.callId}
          onClose={() => setReportedRequest(null)}
        />
      )}
    </>
  )
}
