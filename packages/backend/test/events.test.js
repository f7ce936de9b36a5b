import assert from 'node:assert/strict'
import { test } from 'node:test'

import { LIMITS } from '@demitasse/core'

import { createChapter, scheduleEvent } from '../../../dev/lib/member-flows.js'
import {
  attendEveryRound,
  startEventsNow,
  waitForEventEnd,
} from '../../../test/helpers/event-attendance.js'
import { countRows } from '../../../test/helpers/queries.js'
import { setUpServer } from '../../../test/helpers/set-up-server.js'
import { waitUntil } from '../../../test/helpers/wait-until.js'

const MINUTE_MS = 60_000

async function setUpEvent(
  context,
  { memberCount, rounds = 1, startsInMs = 60 * MINUTE_MS, timings },
) {
  const server = await setUpServer(context, {
    timings: { callDurationMs: 100, eventBreakMs: 50, ...timings },
  })
  const members = await server.createMembers(memberCount)
  const chapter = await createChapter(members)
  const event = await scheduleEvent(members[0], chapter, { startsInMs, rounds })

  async function startWith(attendees) {
    for (const attendee of attendees) await attendEveryRound(server, attendee, event)
    await startEventsNow(server)
  }
  return { server, members, chapter, event, startWith }
}

const listPartnerIds = (client) =>
  client.listEvents('queue:matched').map((match) => match.partner.userId)
const findUpdate = (client, predicate) =>
  waitUntil(() => client.listEvents('event:updated').find(predicate))

for (const memberCount of [40, 41]) {
  test(`an event of ${memberCount} attendees and ten rounds`, async (context) => {
    const { server, members, startWith } = await setUpEvent(context, { memberCount, rounds: 10 })
    await startWith(members)
    await waitForEventEnd(server)
    const partnerLists = members.map(listPartnerIds)

    await context.test('repeats no pair', () => {
      for (const partnerIds of partnerLists) {
        assert.equal(new Set(partnerIds).size, partnerIds.length)
      }
    })
    await context.test('seats 40 attendees in every round', async () => {
      assert.equal(await countRows(server, "calls WHERE state = 'ended'"), 200)
    })
    await context.test('sits nobody out twice', () => {
      for (const partnerIds of partnerLists) assert.ok(partnerIds.length >= 9)
    })
    await context.test('spends no credit', async () => {
      assert.equal(await countRows(server, 'users WHERE credits = 10'), memberCount)
    })
  })
}

test('an event cannot start in the past', async (context) => {
  const { members, chapter } = await setUpEvent(context, { memberCount: 1 })
  await assert.rejects(scheduleEvent(members[0], chapter, { startsInMs: -1000 }), {
    code: 'invalid_start_time',
  })
})

test('the reminder is due 15 minutes before the start', async (context) => {
  const { server } = await setUpEvent(context, { memberCount: 1 })
  assert.equal(
    await countRows(server, "events WHERE reminder_at = starts_at - interval '15 minutes'"),
    1,
  )
})

test('an event less than 15 minutes away sends its reminder at once', async (context) => {
  const { server, members, event } = await setUpEvent(context, {
    memberCount: 2,
    startsInMs: 5 * MINUTE_MS,
  })
  await waitUntil(() => countRows(server, 'events WHERE reminder_at IS NULL'))

  const [notification] = (await members[1].api.listNotifications()).items

  assert.deepEqual([notification.type, notification.refId], ['event_reminder', event.id])
})

test('members with no credits take part', async (context) => {
  const { server, members, event, startWith } = await setUpEvent(context, { memberCount: 2 })
  await server.queryRows('UPDATE users SET credits = 0')

  await startWith(members)
  await waitForEventEnd(server)

  const { items } = await members[0].api.listEventPartners({ params: event })
  assert.deepEqual(
    items.map((item) => item.partner.userId),
    [members[1].id],
  )
})

test("the break starts at the round's last end time", async (context) => {
  const { members, startWith } = await setUpEvent(context, {
    memberCount: 2,
    rounds: 2,
    timings: { eventBreakMs: 30_000 },
  })
  await startWith(members)

  const { endsAt } = await members[0].takeEvent('call:live')
  const { nextRoundAt } = await findUpdate(members[0], (update) => update.nextRoundAt)

  assert.equal(Date.parse(nextRoundAt) - Date.parse(endsAt), 30_000)
})

test('a latecomer is seated in the next round', async (context) => {
  const { server, members, event, startWith } = await setUpEvent(context, {
    memberCount: 3,
    rounds: 2,
    timings: { eventBreakMs: 1500 },
  })
  await startWith(members.slice(0, 2))
  await members[0].takeEvent('call:live')

  await attendEveryRound(server, members[2], event)

  assert.equal((await members[2].takeEvent('queue:matched')).round, 2)
  await waitForEventEnd(server)
})

test('attendees who blocked each other are told that no partner is left', async (context) => {
  const { members, startWith } = await setUpEvent(context, { memberCount: 2 })
  await members[0].api.blockMember({ params: members[1] })

  await startWith(members)

  assert.equal((await members[1].takeEvent('event:updated')).seat, 'without_partner')
})

test('attendees are told when the owner cancels', async (context) => {
  const { members, event } = await setUpEvent(context, { memberCount: 2 })
  await members[1].sendEvent('event:join', { eventId: event.id })

  await members[0].api.cancelEvent({ params: event })

  assert.equal((await members[1].takeEvent('event:updated')).state, 'cancelled')
  assert.deepEqual((await members[1].api.listEvents()).items, [])
})

test('a searching member cannot join an event', async (context) => {
  const { members, event } = await setUpEvent(context, { memberCount: 1 })
  await members[0].sendEvent('queue:join')
  await assert.rejects(members[0].sendEvent('event:join', { eventId: event.id }), {
    code: 'already_busy',
  })
})

test('a search on another device takes the member out of the lobby', async (context) => {
  const { server, members, event } = await setUpEvent(context, { memberCount: 1 })
  const [phone] = members
  await phone.sendEvent('event:join', { eventId: event.id })

  await (await server.connectMember(phone)).sendEvent('queue:join')

  await phone.takeEvent('activity:changed')
  assert.equal((await phone.sendEvent('activity:sync')).event, null)
})

test('a full event refuses the next attendee', async (context) => {
  const { members, event } = await setUpEvent(context, { memberCount: LIMITS.eventAttendees + 1 })
  const joinEvent = (member) => member.sendEvent('event:join', { eventId: event.id })
  await Promise.all(members.slice(1).map(joinEvent))

  await assert.rejects(joinEvent(members[0]), { code: 'event_full', message: /200 people/ })
})
