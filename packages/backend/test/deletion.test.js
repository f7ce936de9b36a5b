import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createApiClient, signIn } from '../../../dev/lib/api-client.js'
import {
  completeCall,
  createChapter,
  createConnection,
  deleteAccount,
  meetAndBlock,
  reportMember,
  scheduleEvent,
  sendMessage,
  startLiveCall,
} from '../../../dev/lib/member-flows.js'
import {
  attendEveryRound,
  startEventsNow,
  waitForEventEnd,
} from '../../../test/helpers/event-attendance.js'
import { createPhotoForm } from '../../../test/helpers/photo-form.js'
import { countRows, suspendMember } from '../../../test/helpers/queries.js'
import { setUpServer } from '../../../test/helpers/set-up-server.js'

async function dumpAllTables(server) {
  const tables = await server.queryRows(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  )
  const rows = await Promise.all(
    tables.map(({ tablename }) => server.queryRows(`SELECT * FROM ${tablename}`)),
  )
  return JSON.stringify(rows)
}

async function assertNotMatched(first, second) {
  await first.sendEvent('queue:join')
  assert.equal((await second.sendEvent('queue:join')).state, 'waiting')
}

test('deletion needs the confirmation word', async (context) => {
  const server = await setUpServer(context)
  const member = await server.signUp()
  await assert.rejects(member.api.deleteAccount({ body: { confirm: 'yes' } }), { status: 400 })
})

test('no table keeps the name, address, birth date or photo', async (context) => {
  const server = await setUpServer(context)
  const deletedMember = await server.createMember({
    email: 'zebulon@example.com',
    displayName: 'Zebulon Quixote',
  })
  const contact = await server.createMember()
  await server.queryRows("UPDATE users SET birth_date = '1961-07-15' WHERE id = $1", [
    deletedMember.id,
  ])
  const { photoPath } = await deletedMember.api.uploadPhoto({ body: await createPhotoForm() })
  await sendMessage(
    deletedMember,
    await createConnection(server.url, [deletedMember, contact]),
    'Hello',
  )
  await createChapter([contact, deletedMember])
  const personalData = new RegExp(`zebulon|quixote|1961-07-|${photoPath.split('/').at(-1)}`, 'i')
  assert.match(await dumpAllTables(server), personalData)

  await deleteAccount(deletedMember)

  assert.doesNotMatch(await dumpAllTables(server), personalData)
})

test('the other member keeps a read-only thread from "Deleted member"', async (context) => {
  const server = await setUpServer(context)
  const [deletedMember, contact] = await server.createMembers(2)
  const threadId = await createConnection(server.url, [deletedMember, contact])
  await sendMessage(deletedMember, threadId, 'Goodbye')

  await deleteAccount(deletedMember)

  const [thread] = (await contact.api.listThreads()).items
  assert.deepEqual(
    [thread.member.displayName, thread.lastMessage.body],
    ['Deleted member', 'Goodbye'],
  )
  assert.deepEqual((await contact.api.listConnections()).items, [])
  await assert.rejects(sendMessage(contact, threadId, 'Hello?'), { code: 'member_unavailable' })
})

test('deletion during a search cancels it', async (context) => {
  const server = await setUpServer(context)
  const deletedMember = await server.createMember()
  await deletedMember.sendEvent('queue:join')
  await deleteAccount(deletedMember)
  assert.equal(await countRows(server, "queue_entries WHERE state = 'cancelled'"), 1)
})

test('deletion during a call ends it for the partner', async (context) => {
  const server = await setUpServer(context)
  const [deletedMember, partner] = await server.createMembers(2)
  await startLiveCall(server.url, [deletedMember, partner])
  await deleteAccount(deletedMember)
  assert.equal((await partner.takeEvent('call:ended')).state, 'ended')
})

test('an event goes on under a new owner when its owner is deleted', async (context) => {
  const server = await setUpServer(context, { timings: { callDurationMs: 700, eventBreakMs: 50 } })
  const members = await server.createMembers(4)
  const event = await scheduleEvent(members[0], await createChapter(members), {
    startsInMs: 60_000,
    rounds: 2,
  })
  for (const member of members) await attendEveryRound(server, member, event)
  await startEventsNow(server)
  await members[0].takeEvent('call:live')

  await deleteAccount(members[0])
  await waitForEventEnd(server)

  assert.equal((await members[2].api.getEvent({ params: event })).ownerId, members[1].id)
  assert.equal(await countRows(server, "calls WHERE round = 2 AND state = 'ended'"), 1)
})

test('a chapter with no other member is deleted with its owner', async (context) => {
  const server = await setUpServer(context)
  const owner = await server.signUp()
  await scheduleEvent(owner, await createChapter([owner]), { startsInMs: 60_000 })
  await deleteAccount(owner)
  assert.equal(await countRows(server, 'chapters'), 0)
})

test('a reported member who signs up again is still never matched with the reporter', async (context) => {
  const server = await setUpServer(context)
  const [reporter, reported] = await server.createMembers(2)
  await reportMember(reporter, reported)
  await deleteAccount(reported)
  await deleteAccount(await server.signUp({ email: reported.email }))

  const thirdAccount = await server.createMember({ email: reported.email })

  assert.notEqual(thirdAccount.id, reported.id)
  await assertNotMatched(reporter, thirdAccount)
})

test('a reporter who signs up again stays protected', async (context) => {
  const server = await setUpServer(context)
  const [reporter, reported] = await server.createMembers(2)
  await reportMember(reporter, reported)
  await deleteAccount(reporter)
  await assertNotMatched(await server.createMember({ email: reporter.email }), reported)
})

test('a report about a deleted account covers its successor', async (context) => {
  const server = await setUpServer(context)
  const [reporter, reported] = await server.createMembers(2)
  await deleteAccount(reported)
  const successor = await server.createMember({ email: reported.email })
  await reportMember(reporter, reported)
  await assertNotMatched(reporter, successor)
})

test("the block list does not reveal a deleted member's new account", async (context) => {
  const server = await setUpServer(context)
  const [owner, blocked] = await server.createMembers(2)
  await meetAndBlock(owner, blocked)
  await deleteAccount(blocked)
  await server.signUp({ email: blocked.email })

  const { items } = await owner.api.listBlocks()

  assert.deepEqual(
    items.map((item) => item.member.displayName),
    ['Deleted member'],
  )
})

test('an inherited block that was undone is not inherited again', async (context) => {
  const server = await setUpServer(context)
  const [firstAccount, target] = await server.createMembers(2)
  await meetAndBlock(firstAccount, target)
  await deleteAccount(firstAccount)
  const secondAccount = await server.signUp({ email: firstAccount.email })
  await secondAccount.api.unblockMember({ params: target })

  await deleteAccount(secondAccount)

  const thirdAccount = await server.signUp({ email: firstAccount.email })
  assert.deepEqual((await thirdAccount.api.listBlocks()).items, [])
})

test('a new account inherits a suspension', async (context) => {
  const server = await setUpServer(context)
  const member = await server.signUp()
  await suspendMember(server, member)
  await deleteAccount(member)
  const { token } = await signIn(server, member.email)

  const { user } = await createApiClient(server.url, token).signUp({
    body: { birthDate: '1990-01-01' },
  })

  assert.equal(user.status, 'suspended')
})

test('a connection request racing a deletion does not survive it', async (context) => {
  const server = await setUpServer(context)
  for (let attempt = 0; attempt < 8; attempt++) {
    const [deletedMember, partner] = await server.createMembers(2)
    const callId = await completeCall(server.url, [deletedMember, partner])
    await Promise.allSettled([
      deleteAccount(deletedMember),
      partner.api.createConnectionRequest({ body: { callId } }),
    ])
  }
  assert.equal(await countRows(server, 'connection_requests'), 0)
})
