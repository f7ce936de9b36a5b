import assert from 'node:assert/strict'
import { test } from 'node:test'

import {
  completeCall,
  createChapter,
  matchClients,
  meetAndBlock,
} from '../../../dev/lib/member-flows.js'
import {
  backdateCalls,
  countRows,
  getCredits,
  getEntryState,
  setCredits,
} from '../../../test/helpers/queries.js'
import { setUpServer } from '../../../test/helpers/set-up-server.js'

async function takePartnerId(client) {
  return (await client.takeEvent('queue:matched')).partner.userId
}

async function joinInOrder(clients, payload) {
  const entries = []
  for (const client of clients) entries.push(await client.sendEvent('queue:join', payload))
  return entries.map((entry) => entry.state)
}

test('two searching members are matched, each with their own room URL', async (context) => {
  const server = await setUpServer(context)
  const [ann, ben] = await server.createMembers(2)

  const [annMatch, benMatch] = await matchClients([ann, ben])

  assert.equal(annMatch.callId, benMatch.callId)
  assert.notEqual(annMatch.roomUrl, benMatch.roomUrl)
  assert.deepEqual([annMatch.partner.userId, benMatch.partner.userId], [ben.id, ann.id])
})

test('a lone search expires and costs nothing', async (context) => {
  const server = await setUpServer(context, { timings: { searchTimeoutMs: 300 } })
  const member = await server.createMember()
  const entry = await member.sendEvent('queue:join')

  assert.deepEqual(await member.takeEvent('queue:expired'), { entryId: entry.id })
  assert.equal(await getCredits(member), 10)
})

test('a member with no credits cannot join', async (context) => {
  const server = await setUpServer(context)
  const member = await server.createMember()
  await setCredits(server, member, 0)

  await assert.rejects(member.sendEvent('queue:join'), { code: 'no_credits' })
  assert.equal(await countRows(server, 'queue_entries'), 0)
})

test('a cancelled entry is not matched', async (context) => {
  const server = await setUpServer(context)
  const [ann, ben] = await server.createMembers(2)
  await ann.sendEvent('queue:join')
  await ann.sendEvent('queue:cancel')
  assert.deepEqual(await joinInOrder([ben]), ['waiting'])
})

test('members who met 23 hours ago are not matched', async (context) => {
  const server = await setUpServer(context)
  const pair = await server.createMembers(2)
  await completeCall(server.url, pair)
  await backdateCalls(server, 23)
  assert.deepEqual(await joinInOrder(pair), ['waiting', 'waiting'])
})

test('members who met 25 hours ago are matched', async (context) => {
  const server = await setUpServer(context)
  const pair = await server.createMembers(2)
  await completeCall(server.url, pair)
  await backdateCalls(server, 25)
  assert.deepEqual(await joinInOrder(pair), ['waiting', 'matched'])
})

test('acceptance check 11: a reported pair is never matched in 20 attempts', async (context) => {
  const server = await setUpServer(context)
  const pair = await server.createMembers(2)
  const callId = await completeCall(server.url, pair)
  await pair[0].api.createReport({ body: { reportedId: pair[1].id, callId, reason: 'spam' } })
  await backdateCalls(server, 25)

  for (let attempt = 0; attempt < 20; attempt++) {
    assert.deepEqual(await joinInOrder(pair.reverse()), ['waiting', 'waiting'])
    for (const client of pair) await client.sendEvent('queue:cancel')
  }
})

test('a newcomer is paired with the oldest waiting entry', async (context) => {
  const server = await setUpServer(context)
  const [oldest, younger, newcomer] = await server.createMembers(3)
  await meetAndBlock(oldest, younger)

  await joinInOrder([oldest, younger, newcomer])

  assert.equal(await takePartnerId(newcomer), oldest.id)
  assert.equal(await getEntryState(younger), 'waiting')
})

test('undoing a block pairs two waiting members', async (context) => {
  const server = await setUpServer(context)
  const [ann, ben] = await server.createMembers(2)
  await meetAndBlock(ann, ben)
  await joinInOrder([ann, ben])

  await ann.api.unblockMember({ params: ben })

  assert.equal(await takePartnerId(ann), ben.id)
})

test('a fit preference widens without a new join', async (context) => {
  const server = await setUpServer(context, { timings: { fitPreferenceMs: 2000 } })
  const ann = await server.createMember({ focus: 'hiring' })
  const ben = await server.createMember({ focus: 'learning' })

  assert.deepEqual(await joinInOrder([ann, ben], { preferFit: true }), ['waiting', 'waiting'])

  assert.equal(await takePartnerId(ann), ben.id)
})

test('a fit preference gives way before the other entry expires', async (context) => {
  const server = await setUpServer(context, { timings: { searchTimeoutMs: 6500 } })
  const ann = await server.createMember({ focus: 'hiring' })
  const ben = await server.createMember({ focus: 'learning' })

  assert.deepEqual(await joinInOrder([ann, ben], { preferFit: true }), ['waiting', 'waiting'])

  assert.equal(await takePartnerId(ann), ben.id)
})

test('a member who is waiting for a fit is paired as soon as one joins', async (context) => {
  const server = await setUpServer(context)
  const ann = await server.createMember({ focus: 'hiring' })
  const ben = await server.createMember({ focus: 'job_seeking' })
  assert.deepEqual(await joinInOrder([ann, ben], { preferFit: true }), ['waiting', 'matched'])
})

test('a non-fit who joins in the last five seconds of a preference is paired', async (context) => {
  const server = await setUpServer(context, { timings: { searchTimeoutMs: 5000 } })
  const ann = await server.createMember({ focus: 'hiring' })
  const ben = await server.createMember({ focus: 'learning' })
  assert.deepEqual(await joinInOrder([ann, ben], { preferFit: true }), ['waiting', 'matched'])
})

test("an expiring entry overrides a younger entry's preference", async (context) => {
  const server = await setUpServer(context)
  const ann = await server.createMember()
  const ben = await server.createMember({ focus: 'learning' })
  await joinInOrder([ann, ben], { preferFit: true })

  await server.queryRows(
    "UPDATE queue_entries SET expires_at = now() + '5 s', due_at = now() WHERE user_id = $1",
    [ann.id],
  )

  assert.equal(await takePartnerId(ann), ben.id)
})

test('a fit preference is ignored without a focus', async (context) => {
  const server = await setUpServer(context)
  const pair = await server.createMembers(2)
  assert.deepEqual(await joinInOrder(pair, { preferFit: true }), ['waiting', 'matched'])
})

test('a chapter has its own pool', async (context) => {
  const server = await setUpServer(context)
  const [owner, member, outsider] = await server.createMembers(3)
  const chapter = await createChapter([owner, member])

  await outsider.sendEvent('queue:join')
  await joinInOrder([owner, member], { chapterId: chapter.id })

  assert.equal(await takePartnerId(owner), member.id)
  assert.equal(await getEntryState(outsider), 'waiting')
})

test('leaving a chapter cancels a search in its pool', async (context) => {
  const server = await setUpServer(context)
  const [owner, member] = await server.createMembers(2)
  const chapter = await createChapter([owner, member])
  await member.sendEvent('queue:join', { chapterId: chapter.id })

  await member.api.leaveChapter({ params: chapter })

  assert.equal(await countRows(server, "queue_entries WHERE state = 'cancelled'"), 1)
})
