import assert from 'node:assert/strict'
import { test } from 'node:test'

import { meetAndBlock } from '../../../dev/lib/member-flows.js'
import { setUpServer } from '../../../test/helpers/set-up-server.js'

/** Gives each member `searchCount` expired searches at 18:10 UTC, `daysAgo` days ago. */
function insertSearches(server, members, { searchCount, daysAgo = 1 }) {
  return server.queryRows(
    `INSERT INTO queue_entries (id, user_id, state, enqueued_at, expires_at)
     SELECT gen_random_uuid(), user_id, 'expired',
       date_trunc('day', now(), 'UTC') - $3 * interval '24 hours' + interval '18:10', now()
     FROM unnest($1::uuid[]) AS user_id, generate_series(1, $2)`,
    [members.map((member) => member.id), searchCount, daysAgo],
  )
}

async function getBusyHours(member, timeZone = 'UTC') {
  return (await member.api.getBusyHours({ query: { timeZone } })).busyHours
}

test('a subscriber is told when someone starts and stops searching', async (context) => {
  const server = await setUpServer(context)
  const [viewer, searcher] = await server.createMembers(2)
  assert.deepEqual(await viewer.sendEvent('availability:subscribe'), { isSomeoneSearching: false })

  await searcher.sendEvent('queue:join')
  assert.deepEqual(await viewer.takeEvent('availability:changed'), { isSomeoneSearching: true })

  await searcher.sendEvent('queue:cancel')
  assert.deepEqual(await viewer.takeEvent('availability:changed'), { isSomeoneSearching: false })
})

test("neither the member's own search nor a blocked member's counts", async (context) => {
  const server = await setUpServer(context)
  const [viewer, blocker] = await server.createMembers(2)
  await meetAndBlock(blocker, viewer)
  for (const client of [viewer, blocker]) await client.sendEvent('queue:join')

  assert.deepEqual(await viewer.sendEvent('availability:subscribe'), { isSomeoneSearching: false })
})

test("busy hours are given in the member's time zone", async (context) => {
  const server = await setUpServer(context)
  const [viewer, ...others] = await server.createMembers(6)
  await insertSearches(server, others, { searchCount: 6 })

  const { peakHour, searchCounts } = await getBusyHours(viewer, 'Asia/Kolkata')

  assert.deepEqual([peakHour, searchCounts[23]], [23, 30])
})

test("busy hours leave out the member's own searches", async (context) => {
  const server = await setUpServer(context)
  const members = await server.createMembers(5)
  await insertSearches(server, members, { searchCount: 20 })
  assert.equal(await getBusyHours(members[0]), null)
})

test('busy hours leave out searches older than 14 days', async (context) => {
  const server = await setUpServer(context)
  const [viewer, ...others] = await server.createMembers(6)
  await insertSearches(server, others, { searchCount: 5 })
  await insertSearches(server, others, { searchCount: 5, daysAgo: 15 })
  assert.equal(await getBusyHours(viewer), null)
})
