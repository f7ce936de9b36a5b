import assert from 'node:assert/strict'
import { test } from 'node:test'

import {
  completeCall,
  createConnection,
  reportMember,
  sendMessage,
  startLiveCall,
} from '../../../dev/lib/member-flows.js'
import { setUpServer } from '../../../test/helpers/set-up-server.js'

const blockMember = (owner, target) => owner.api.blockMember({ params: target })

async function setUpPair(context) {
  const server = await setUpServer(context)
  const [ann, ben] = await server.createMembers(2)
  return { url: server.url, ann, ben }
}

for (const [kind, separateMembers] of Object.entries({
  report: reportMember,
  block: blockMember,
})) {
  test(`a ${kind} ends the call between the two`, async (context) => {
    const { url, ann, ben } = await setUpPair(context)
    const { callId } = await startLiveCall(url, [ann, ben])
    await separateMembers(ann, ben, callId)
    assert.equal((await ben.takeEvent('call:ended')).state, 'ended')
  })

  test(`a ${kind} stops messages both ways`, async (context) => {
    const { url, ann, ben } = await setUpPair(context)
    const threadId = await createConnection(url, [ann, ben])
    await separateMembers(ann, ben)
    for (const sender of [ann, ben]) {
      await assert.rejects(sendMessage(sender, threadId, 'Hello'), { code: 'member_unavailable' })
    }
  })

  test(`a ${kind} stops requests both ways`, async (context) => {
    const { url, ann, ben } = await setUpPair(context)
    const callId = await completeCall(url, [ann, ben])
    await separateMembers(ann, ben)
    for (const sender of [ann, ben]) {
      await assert.rejects(sender.api.createConnectionRequest({ body: { callId } }), {
        code: 'member_unavailable',
      })
    }
  })

  test(`a ${kind} removes the other member's request and its badge`, async (context) => {
    const { url, ann, ben } = await setUpPair(context)
    await ben.api.createConnectionRequest({ body: { callId: await completeCall(url, [ann, ben]) } })

    await separateMembers(ann, ben)

    assert.deepEqual((await ann.api.listConnectionRequests()).items, [])
    assert.equal((await ann.api.getUnreadCounts()).total, 0)
  })
}

test('undoing a block restores the thread', async (context) => {
  const { url, ann, ben } = await setUpPair(context)
  await sendMessage(ben, await createConnection(url, [ann, ben]), 'Hello')
  await blockMember(ann, ben)
  assert.deepEqual((await ann.api.listThreads()).items, [])

  const [block] = (await ann.api.listBlocks()).items
  await ann.api.unblockMember({ params: { id: block.userId } })

  assert.equal((await ann.api.listThreads()).items[0].lastMessage.body, 'Hello')
})

test('undoing a block does not undo a report', async (context) => {
  const { url, ann, ben } = await setUpPair(context)
  const threadId = await createConnection(url, [ann, ben])
  await reportMember(ann, ben)
  await blockMember(ann, ben)

  await ann.api.unblockMember({ params: ben })

  await assert.rejects(sendMessage(ben, threadId, 'Hello'), { code: 'member_unavailable' })
})

test('the blocked member cannot undo the block', async (context) => {
  const { url, ann, ben } = await setUpPair(context)
  await completeCall(url, [ann, ben])
  await blockMember(ann, ben)
  await ben.api.unblockMember({ params: ann })
  assert.equal((await ann.api.listBlocks()).items.length, 1)
})

test("blocking the reporter shows a reported member only the reporter's name", async (context) => {
  const { url, ann, ben } = await setUpPair(context)
  await completeCall(url, [ann, ben])
  await reportMember(ann, ben)
  await ann.api.updateProfile({ body: { displayName: 'Ann', company: 'New employer' } })

  await blockMember(ben, ann)

  const [{ member }] = (await ben.api.listBlocks()).items
  assert.deepEqual([member.displayName, member.company], ['Ann', ''])
})

test('a member cannot report themselves', async (context) => {
  const { ann } = await setUpPair(context)
  await assert.rejects(reportMember(ann, ann), { status: 404 })
})
