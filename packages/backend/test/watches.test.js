import assert from 'node:assert/strict'
import { test } from 'node:test'

import { completeCall, meetAndBlock, startLiveCall } from '../../../dev/lib/member-flows.js'
import { countRows, disconnectClient } from '../../../test/helpers/queries.js'
import { setUpServer } from '../../../test/helpers/set-up-server.js'
import { waitUntil } from '../../../test/helpers/wait-until.js'

async function setUpWatchers(context, watcherCount, { timings, pushChannel } = {}) {
  const server = await setUpServer(context, {
    timings: { alertDelayMs: 0, ...timings },
    pushChannel,
  })
  const [searcher, ...watchers] = await server.createMembers(watcherCount + 1)
  for (const watcher of watchers) await watcher.api.startWatch({ body: {} })

  async function waitForAlertedIds() {
    await waitUntil(() => countRows(server, 'alerts'))
    return new Set((await server.queryRows('SELECT user_id FROM alerts')).map((row) => row.user_id))
  }
  return { server, searcher, watchers, waitForAlertedIds }
}

const collectIds = (members) => new Set(members.map((member) => member.id))
const getWatch = async (member) => (await member.api.getWatch()).watch

test('the three longest-standing reachable watchers are alerted', async (context) => {
  const { server, searcher, watchers, waitForAlertedIds } = await setUpWatchers(context, 5)
  await disconnectClient(server, watchers[0])

  await searcher.sendEvent('queue:join')

  assert.deepEqual(await waitForAlertedIds(), collectIds(watchers.slice(1, 4)))
})

test('an alert queues nobody', async (context) => {
  const { server, searcher, watchers } = await setUpWatchers(context, 1)
  await searcher.sendEvent('queue:join')
  await watchers[0].takeEvent('watch:alert')
  assert.equal(await countRows(server, 'queue_entries'), 1)
})

test('an alert waits for the alert delay', async (context) => {
  const { server, searcher, watchers } = await setUpWatchers(context, 1, {
    timings: { alertDelayMs: 800 },
  })
  const { enqueuedAt } = await searcher.sendEvent('queue:join')
  await watchers[0].takeEvent('watch:alert')

  const [alert] = await server.queryRows('SELECT created_at FROM alerts')
  assert.ok(alert.created_at - Date.parse(enqueuedAt) >= 800)
})

test('blocked and just-met watchers are not alerted', async (context) => {
  const { server, searcher, waitForAlertedIds } = await setUpWatchers(context, 0)
  const [blocker, justMet, eligible] = await server.createMembers(3)
  await meetAndBlock(blocker, searcher)
  await completeCall(server.url, [searcher, justMet])
  for (const watcher of [blocker, justMet, eligible]) await watcher.api.startWatch({ body: {} })

  await searcher.sendEvent('queue:join')

  assert.deepEqual(await waitForAlertedIds(), collectIds([eligible]))
})

test('the alert is withdrawn when the searcher leaves, and the watch stays', async (context) => {
  const { searcher, watchers } = await setUpWatchers(context, 1)
  await searcher.sendEvent('queue:join')
  const alert = await watchers[0].takeEvent('watch:alert')
  assert.equal((await getWatch(watchers[0])).alertId, alert.id)

  await searcher.sendEvent('queue:cancel')

  await waitUntil(async () => (await getWatch(watchers[0])).alertId === null)
})

test('a watcher without a socket is reached through the push channel', async (context) => {
  const pushChannel = { send: context.mock.fn() }
  const { server, searcher, watchers } = await setUpWatchers(context, 1, { pushChannel })
  await watchers[0].api.updateDevice({ body: { platform: 'ios', pushToken: 'token' } })
  await disconnectClient(server, watchers[0])

  await searcher.sendEvent('queue:join')

  const push = await waitUntil(() => pushChannel.send.mock.calls[0])
  assert.deepEqual(push.arguments.slice(0, 2), [watchers[0].id, 'watch_alert'])
})

test('a watch ends at its deadline', async (context) => {
  const { server, watchers } = await setUpWatchers(context, 1, {
    timings: { watchDurationMs: 200 },
  })
  await waitUntil(async () => (await countRows(server, 'watches')) === 0)
  assert.equal(await getWatch(watchers[0]), null)
})

test('a live call ends the watch', async (context) => {
  const { server, searcher, watchers } = await setUpWatchers(context, 1)
  await startLiveCall(server.url, [searcher, watchers[0]])
  assert.equal(await getWatch(watchers[0]), null)
})
