import { selectPhase } from '@/lib/meeting/selectors'
import { meetingActions, meetingSlice } from '@/lib/meeting/slice'
import { getServerEventType } from '@/lib/realtime/slice'

import { entry, liveCall, match } from './support/records'

const JOINING = [
  meetingActions.startRequested({}),
  meetingActions.permissionGranted(),
  meetingActions.previewStarted(),
]
const ACCEPTED = meetingActions.joinAccepted({ entry })

const createServerEvent = (name, payload) => ({ type: getServerEventType(name), payload })
const reduceActions = (actions) => actions.reduce(meetingSlice.reducer, undefined)
const getPhaseAfter = (actions) => selectPhase({ meeting: reduceActions(actions) })

const MATCHED = createServerEvent('queue:matched', match)

test('a match that overtakes the acknowledgement still opens the call', () => {
  expect(getPhaseAfter([...JOINING, MATCHED, ACCEPTED])).toBe('call')
})

test('a match that arrives after Cancel does not open the camera', () => {
  expect(getPhaseAfter([...JOINING, ACCEPTED, meetingActions.meetingLeft(), MATCHED])).toBe('idle')
})

test('a late "live" event does not reopen an ended call', () => {
  const ended = createServerEvent('call:ended', { callId: match.callId, state: 'ended' })
  expect(
    getPhaseAfter([...JOINING, MATCHED, ended, createServerEvent('call:live', liveCall)]),
  ).toBe('feedback')
})

test('the expiry of an earlier entry does not end the current search', () => {
  const expired = createServerEvent('queue:expired', { entryId: 'earlier' })
  expect(getPhaseAfter([...JOINING, ACCEPTED, expired])).toBe('searching')
})

test('a camera lost during a search cancels it', () => {
  const { pendingExits } = reduceActions([
    ...JOINING,
    ACCEPTED,
    meetingActions.problemOccurred({ kind: 'busy' }),
  ])
  expect(pendingExits.map((exit) => exit.name)).toEqual(['queue:cancel'])
})
