import assert from 'node:assert/strict'
import { test } from 'node:test'

import { completeCall, createConnection, startLiveCall } from '../../../dev/lib/member-flows.js'
import { backdateCalls, countRows } from '../../../test/helpers/queries.js'
import { setUpServer } from '../../../test/helpers/set-up-server.js'

async function setUpEndedCall(context) {
  const server = await setUpServer(context)
  const [ann, ben] = await server.createMembers(2)
  return { server, ann, ben, callId: await completeCall(server.url, [ann, ben]) }
}

const sendRequest = (member, callId) => member.api.createConnectionRequest({ body: { callId } })

async function searchNames(member, q = '') {
  const { items } = await member.api.listConnections({ query: { q } })
  return items.map((item) => item.member.displayName)
}

test('an accepted request puts each member in the Directory of the other', async (context) => {
  const { ann, ben, callId } = await setUpEndedCall(context)
  await sendRequest(ann, callId)
  const { items } = await ben.api.listConnectionRequests()

  await ben.api.acceptConnectionRequest({ params: items[0] })

  assert.deepEqual(await searchNames(ann), [ben.displayName])
  assert.deepEqual(await searchNames(ben), [ann.displayName])
})

test('a request is refused while the call is live', async (context) => {
  const server = await setUpServer(context)
  const pair = await server.createMembers(2)
  const { callId } = await startLiveCall(server.url, pair)
  await assert.rejects(sendRequest(pair[0], callId), { code: 'call_not_ended' })
})

test('a second request for the same call is refused', async (context) => {
  const { ann, callId } = await setUpEndedCall(context)
  await sendRequest(ann, callId)
  await assert.rejects(sendRequest(ann, callId), { status: 409, code: 'already_requested' })
})

test('the sender cannot accept their own request', async (context) => {
  const { ann, callId } = await setUpEndedCall(context)
  const request = await sendRequest(ann, callId)
  await assert.rejects(ann.api.acceptConnectionRequest({ params: request }), { status: 404 })
})

test('simultaneous requests make one connection', async (context) => {
  const { server, ann, ben, callId } = await setUpEndedCall(context)
  await Promise.all([sendRequest(ann, callId), sendRequest(ben, callId)])
  assert.equal(await countRows(server, 'connections'), 1)
})

test('a request to an existing connection is refused', async (context) => {
  const server = await setUpServer(context)
  const pair = await server.createMembers(2)
  await createConnection(server.url, pair)
  await backdateCalls(server)
  const callId = await completeCall(server.url, pair)

  await assert.rejects(sendRequest(pair[0], callId), { status: 409, code: 'already_connected' })
})

test('a request after a second call replaces the unanswered one', async (context) => {
  const { server, ann, ben, callId } = await setUpEndedCall(context)
  await sendRequest(ann, callId)
  await backdateCalls(server)

  await sendRequest(ann, await completeCall(server.url, [ann, ben]))

  assert.equal((await ben.api.listConnectionRequests()).items.length, 1)
  await assert.rejects(sendRequest(ann, callId), { code: 'already_requested' })
})

test('a decline is invisible to the sender', async (context) => {
  const { ann, ben, callId } = await setUpEndedCall(context)
  const request = await sendRequest(ann, callId)
  const readSenderState = () =>
    Promise.all([ann.api.getCall({ params: { id: callId } }), ann.api.listNotifications()])
  const stateBefore = await readSenderState()

  await ben.api.declineConnectionRequest({ params: request })

  assert.deepEqual(await readSenderState(), stateBefore)
})

test('Directory search', async (context) => {
  const server = await setUpServer(context)
  const viewer = await server.createMember()
  const profiles = [
    {
      displayName: 'José Søren',
      role: 'Designer',
      company: '100% Cotton',
      interests: ['Café culture'],
    },
    { displayName: '李明', role: 'snake_case fan', company: 'Acme', focus: 'job_seeking' },
  ]
  for (const profile of profiles) {
    await createConnection(server.url, [viewer, await server.createMember(profile)])
  }

  const expectedNamesByQuery = {
    ' JOSE soren ': ['José Søren'],
    'désigner cotton': ['José Søren'],
    cafe: ['José Søren'],
    'job seeking': ['李明'],
    李: ['李明'],
    '%': ['José Søren'],
    _: ['李明'],
    '\\': [],
  }
  for (const [query, expectedNames] of Object.entries(expectedNamesByQuery)) {
    await context.test(`matches "${query}"`, async () => {
      assert.deepEqual(await searchNames(viewer, query), expectedNames)
    })
  }
})

test('a renamed connection is found by the new name only', async (context) => {
  const server = await setUpServer(context)
  const [viewer, member] = await server.createMembers(2)
  await createConnection(server.url, [viewer, member])

  await member.api.updateProfile({ body: { displayName: 'Renamed' } })

  assert.deepEqual(await searchNames(viewer, 'renamed'), ['Renamed'])
  assert.deepEqual(await searchNames(viewer, member.displayName), [])
})

test('a request at the end time is accepted before the sweep has ended the call', async (context) => {
  const server = await setUpServer(context)
  const pair = await server.createMembers(2)
  const { callId } = await startLiveCall(server.url, pair)
  await server.queryRows('UPDATE calls SET ends_at = now()')
  assert.equal((await sendRequest(pair[0], callId)).state, 'pending')
})
