import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createPairId } from '@demitasse/core'

import { completeCall, createConnection, sendMessage } from '../../../dev/lib/member-flows.js'
import { countRows } from '../../../test/helpers/queries.js'
import { setUpServer } from '../../../test/helpers/set-up-server.js'

async function setUpThread(context) {
  const server = await setUpServer(context)
  const [ann, ben] = await server.createMembers(2)
  const threadId = await createConnection(server.url, [ann, ben])
  return { server, ann, ben, threadId, params: { id: threadId } }
}

test('a message reaches the other member', async (context) => {
  const { ann, ben, threadId } = await setUpThread(context)
  const message = await sendMessage(ann, threadId, 'Olá 👋')
  assert.deepEqual(await ben.takeEvent('chat:message'), { ...message, body: 'Olá 👋' })
})

test('acceptance check 7: a message to a member who is not a connection is rejected', async (context) => {
  const server = await setUpServer(context)
  const [ann, ben] = await server.createMembers(2)
  await completeCall(server.url, [ann, ben])

  await assert.rejects(sendMessage(ann, createPairId(ann.id, ben.id), 'Hello'), {
    code: 'not_connected',
  })
  assert.equal(await countRows(server, 'messages'), 0)
})

test('a retried message is stored once', async (context) => {
  const { server, ann, threadId } = await setUpThread(context)
  const secondSocket = await server.connectMember(ann)
  const payload = { clientId: 'retry-1', threadId, body: 'Hello' }

  const [first, second] = await Promise.all([
    ann.sendEvent('chat:send', payload),
    secondSocket.sendEvent('chat:send', payload),
  ])

  assert.equal(first.id, second.id)
  assert.equal(await countRows(server, 'messages'), 1)
})

test('the limit is 2,000 characters, with an emoji counted as one', async (context) => {
  const { ann, threadId } = await setUpThread(context)
  const body = '👨‍👩‍👧‍👦'.repeat(2000)

  assert.equal((await sendMessage(ann, threadId, body)).body, body)
  await assert.rejects(sendMessage(ann, threadId, `${body}!`), { message: /2,000 characters/ })
})

test('pages list every message once, newest first', async (context) => {
  const { ann, ben, threadId, params } = await setUpThread(context)
  const bodies = Array.from({ length: 45 }, (value, index) => `Message ${index}`)
  await Promise.all(bodies.map((body) => sendMessage(ann, threadId, body)))

  const firstPage = await ben.api.listMessages({ params })
  const secondPage = await ben.api.listMessages({ params, query: { cursor: firstPage.nextCursor } })

  assert.deepEqual(
    [...firstPage.items, ...secondPage.items].map((item) => item.body),
    bodies.reverse(),
  )
  assert.equal(secondPage.nextCursor, null)
})

test('a thread lists its last message and unread count', async (context) => {
  const { ann, ben, threadId } = await setUpThread(context)
  for (const body of ['First', 'Second']) await sendMessage(ann, threadId, body)

  const [thread] = (await ben.api.listThreads()).items

  assert.deepEqual([thread.lastMessage.body, thread.unreadCount], ['Second', 2])
})

test('marking read sets readAt up to the given sequence', async (context) => {
  const { ann, ben, threadId, params } = await setUpThread(context)
  const { sequence } = await sendMessage(ann, threadId, 'Seen')
  await sendMessage(ann, threadId, 'Unseen')

  await ben.api.markThreadRead({ params, body: { sequence } })

  const { readAt } = await ann.takeEvent('chat:read')
  const { items } = await ann.api.listMessages({ params })
  assert.deepEqual(
    items.map((item) => item.readAt),
    [null, readAt],
  )
})
