import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createApiClient } from '../../../dev/lib/api-client.js'
import { queryServer } from '../../../dev/lib/database.js'
import {
  createChapter,
  createConnection,
  scheduleEvent,
  sendMessage,
  startLiveCall,
} from '../../../dev/lib/member-flows.js'
import {
  attendEveryRound,
  startEventsNow,
  waitForEventEnd,
} from '../../../test/helpers/event-attendance.js'
import { countRows, getCredits, waitForSocketRemoval } from '../../../test/helpers/queries.js'
import { setUpCluster } from '../../../test/helpers/test-cluster.js'

const createMemberOnEach = (servers) => Promise.all(servers.map((server) => server.createMember()))

function terminateServerConnections(database) {
  return database.queryRows(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = 'demitasse'`,
  )
}

test('simultaneous joins on two processes are always paired', async (context) => {
  const { servers } = await setUpCluster(context)
  const pair = await createMemberOnEach(servers)

  for (let attempt = 0; attempt < 25; attempt++) {
    await Promise.all(pair.map((client) => client.sendEvent('queue:join')))
    const [first, second] = await Promise.all(
      pair.map((client) => client.takeEvent('queue:matched')),
    )
    assert.equal(first.callId, second.callId)
    await pair[0].sendEvent('queue:cancel')
  }
})

test('one account joining two pools on two processes gets one entry', async (context) => {
  const { servers } = await setUpCluster(context)
  const phone = await servers[0].createMember()
  const laptop = await servers[1].connectMember(phone)
  const chapter = await createChapter([phone])

  for (let attempt = 0; attempt < 15; attempt++) {
    const [first, second] = await Promise.all([
      phone.sendEvent('queue:join'),
      laptop.sendEvent('queue:join', { chapterId: chapter.id }),
    ])
    assert.equal(first.id, second.id)
    await phone.sendEvent('queue:cancel')
  }
})

test('the code limit of an address holds across processes', async (context) => {
  const { servers } = await setUpCluster(context)
  const requestCode = (index) =>
    createApiClient(servers[index % 2].url).requestCode({ body: { email: 'ann@example.com' } })
  for (let index = 0; index < 5; index++) await requestCode(index)
  await assert.rejects(requestCode(5), { status: 429 })
})

test('a message larger than a NOTIFY payload crosses processes', async (context) => {
  const { servers } = await setUpCluster(context)
  const [ann, ben] = await createMemberOnEach(servers)
  const body = '😀'.repeat(2000)
  await sendMessage(ann, await createConnection(servers[0].url, [ann, ben]), body)
  assert.equal((await ben.takeEvent('chat:message')).body, body)
})

for (const signal of ['SIGKILL', 'SIGTERM']) {
  test(`a search resumes on another process after ${signal}`, async (context) => {
    const { database, servers } = await setUpCluster(context)
    const [ann, ben] = await createMemberOnEach(servers)
    const socketId = ann.socket.id
    await ann.sendEvent('queue:join')

    await servers[0].stop(signal)
    await waitForSocketRemoval(database, socketId)
    assert.equal((await ben.sendEvent('queue:join')).state, 'waiting')

    const returnedAnn = await servers[1].connectMember(ann)
    assert.equal((await returnedAnn.takeEvent('queue:matched')).partner.userId, ben.id)
  })
}

test('a call started on a killed process is ended by another and charged once', async (context) => {
  const { servers } = await setUpCluster(context, { timings: { callDurationMs: 1500 } })
  const [ann, ben] = await createMemberOnEach(servers)
  await startLiveCall(servers[0].url, [ann, ben])

  await servers[0].stop('SIGKILL')

  assert.equal((await ben.takeEvent('call:ended')).state, 'ended')
  assert.equal(await getCredits(ben), 9)
})

test('an event runs each round once after both processes are killed', async (context) => {
  const { database, servers } = await setUpCluster(context, {
    timings: { callDurationMs: 200, eventBreakMs: 600_000 },
  })
  const members = [...(await createMemberOnEach(servers)), ...(await createMemberOnEach(servers))]
  const event = await scheduleEvent(members[0], await createChapter(members), {
    startsInMs: 60_000,
    rounds: 2,
  })
  for (const member of members) await attendEveryRound(servers[0], member, event)
  await startEventsNow(database)
  await Promise.all(members.map((member) => member.takeEvent('call:ended')))

  await Promise.all(servers.map((server) => server.stop('SIGKILL')))
  await database.queryRows(
    "UPDATE events SET round_ends_at = now() - interval '1 minute', due_at = now() - interval '30 seconds'",
  )
  await Promise.all(servers.map((server) => server.start()))
  for (const [index, member] of members.entries()) {
    const server = servers[index % 2]
    await attendEveryRound(server, await server.connectMember(member), event)
  }
  await waitForEventEnd(database)

  assert.equal(await countRows(database, "calls WHERE round = 2 AND state = 'ended'"), 2)
  assert.equal(await countRows(database, 'calls'), 4)
})

test('clients resync and calls work after database connections are lost twice', async (context) => {
  const { database, servers } = await setUpCluster(context)
  const pair = await createMemberOnEach(servers)
  await Promise.all(pair.map((client) => client.sendEvent('activity:sync')))

  for (let outage = 0; outage < 2; outage++) {
    await terminateServerConnections(database)
    // Each process announces its own recovery.
    await pair[0].takeEvent('sync:required')
    await pair[0].takeEvent('sync:required')
  }
  await startLiveCall(servers[0].url, pair)

  assert.deepEqual(await Promise.all(pair.map(getCredits)), [9, 9])
})

test('requests get 503 while the database refuses connections', async (context) => {
  const { database, servers } = await setUpCluster(context)
  const member = await servers[0].createMember()
  await member.sendEvent('activity:sync')

  await queryServer(`ALTER DATABASE ${database.name} ALLOW_CONNECTIONS false`)
  await terminateServerConnections(database)

  await assert.rejects(member.api.getHealth(), { status: 503 })
  await assert.rejects(member.sendEvent('queue:join'), { code: 'service_unavailable' })
})

test('a process whose lease was removed restores its waiting members', async (context) => {
  const { database, servers } = await setUpCluster(context)
  const [ann, ben] = await createMemberOnEach(servers)
  await ben.sendEvent('activity:sync')
  await ann.sendEvent('queue:join')

  await database.queryRows('DELETE FROM server_processes')
  await ben.sendEvent('queue:join')

  assert.equal((await ann.takeEvent('queue:matched')).partner.userId, ben.id)
})
