import { useEffect } from 'react'
import { useSelector } from 'react-redux'

import { MeetingLayer } from '@/components/meeting/MeetingLayer'
import { useApiList } from '@/lib/api/hooks'
import { useRuntime } from '@/lib/runtime-context'
import { selectSession } from '@/lib/session/slice'

import { BannerArea } from './BannerArea'
import { PushBridge } from './PushBridge'

// These lists stay current before their tabs are opened, so that they can be read offline.
const OFFLINE_LISTS = [
  'listConnections',
  'listConnectionRequests',
  'listThreads',
  'listNotifications',
]

function ListSubscription({ routeName }) {
  useApiList(routeName)
  return null
}

/** What runs above every screen for an active member: the socket, the meeting flow and banners. */
export function MemberLayer() {
  const { pushChannel, socketLink } = useRuntime()
  const { token } = useSelector(selectSession)

  useEffect(() => socketLink.openConnection(token), [socketLink, token])

  return (
    <>
      {pushChannel && <PushBridge pushChannel={pushChannel} />}
      {OFFLINE_LISTS.map((routeName) => (
        <ListSubscription key={routeName} routeName={routeName} />
      ))}
      <MeetingLayer />
      <BannerArea />
    </>
  )
}
