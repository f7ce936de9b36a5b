import { OutcomeScreen } from '@/components/meeting/OutcomeScreen'

import { MetMembers } from './MetMembers'

export const CLOSED_EVENT_TITLES = {
  finished: 'This event has ended',
  cancelled: 'This event was cancelled',
}

export function EventSummary({ event }) {
  return (
    <OutcomeScreen icon="calendar" title={CLOSED_EVENT_TITLES[event.state]} message={event.title}>
      <MetMembers eventId={event.id} />
    </OutcomeScreen>
  )
}
