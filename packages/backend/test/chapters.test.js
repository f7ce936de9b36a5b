import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createChapter } from '../../../dev/lib/member-flows.js'
import { countRows, suspendMember } from '../../../test/helpers/queries.js'
import { setUpServer } from '../../../test/helpers/set-up-server.js'

async function setUpJoinRequest(context) {
  const server = await setUpServer(context)
  const [owner, requester] = await server.createMembers(2)
  const chapter = await createChapter([owner])
  const requestToJoin = (inviteCode = chapter.inviteUrl) =>
    requester.api.createJoinRequest({ body: { inviteCode } })
  await requestToJoin()
  return {
    owner,
    requester,
    chapter,
    requestToJoin,
    params: { id: chapter.id, userId: requester.id },
  }
}

test('opening an invite twice makes one request and one notification', async (context) => {
  const { owner, requestToJoin, params } = await setUpJoinRequest(context)

  assert.equal((await requestToJoin()).state, 'pending')

  assert.equal((await owner.api.listJoinRequests({ params })).items.length, 1)
  assert.equal(owner.listEvents('notification:new').length, 1)
})

test('a pending member sees the name but no members, events or invite', async (context) => {
  const { requester, chapter, params } = await setUpJoinRequest(context)
  const { id, name, description, createdAt } = chapter

  assert.deepEqual(await requester.api.getChapter({ params }), {
    id,
    name,
    description,
    createdAt,
    membership: 'pending',
  })
  await assert.rejects(requester.api.listChapterMembers({ params }), { status: 403 })
  await assert.rejects(requester.api.listEvents({ query: { chapterId: id } }), { status: 403 })
})

test('an approved member sees the members but not the invite', async (context) => {
  const { owner, requester, params } = await setUpJoinRequest(context)

  await owner.api.approveJoinRequest({ params })

  const { memberIds, inviteCode } = await requester.api.getChapter({ params })
  assert.deepEqual(
    { memberIds, inviteCode },
    { memberIds: [owner.id, requester.id], inviteCode: undefined },
  )
})

test("a declined request leaves the requester's list", async (context) => {
  const { owner, requester, params } = await setUpJoinRequest(context)
  assert.equal((await requester.api.listChapters()).items[0].membership, 'pending')

  await owner.api.declineJoinRequest({ params })

  assert.deepEqual((await requester.api.listChapters()).items, [])
})

test('a member who is not the owner cannot approve, decline, rotate or host', async (context) => {
  const { owner, requester, params } = await setUpJoinRequest(context)
  await owner.api.approveJoinRequest({ params })
  const body = { title: 'Hour', startsAt: new Date(Date.now() + 60_000), rounds: 1 }

  for (const route of [
    'approveJoinRequest',
    'declineJoinRequest',
    'rotateInviteCode',
    'createEvent',
  ]) {
    await assert.rejects(requester.api[route]({ params, body }), { code: 'not_chapter_owner' })
  }
})

test('rotating the code invalidates the old link', async (context) => {
  const { owner, requestToJoin, params } = await setUpJoinRequest(context)

  const { inviteUrl } = await owner.api.rotateInviteCode({ params })

  await assert.rejects(requestToJoin(), { message: /no longer works/ })
  assert.equal((await requestToJoin(inviteUrl)).state, 'pending')
})

test('an owner who leaves passes the chapter to the longest-standing active member', async (context) => {
  const server = await setUpServer(context)
  const [owner, suspended, successor, newest] = await server.createMembers(4)
  const chapter = await createChapter([owner, suspended, successor, newest])
  await suspendMember(server, suspended)

  await owner.api.leaveChapter({ params: chapter })

  assert.equal((await newest.api.getChapter({ params: chapter })).ownerId, successor.id)
})

test('a chapter is deleted when its last member leaves', async (context) => {
  const server = await setUpServer(context)
  const owner = await server.signUp()
  await owner.api.leaveChapter({ params: await createChapter([owner]) })
  assert.equal(await countRows(server, 'chapters'), 0)
})
