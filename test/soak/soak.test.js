// 500 random clients against two server processes that are killed and restarted, then an audit.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { setTimeout as sleep } from 'node:timers/promises'

import seedrandom from 'seedrandom'

import { insertMembers } from '../helpers/bulk-members.js'
import { countRows } from '../helpers/queries.js'
import { setUpCluster } from '../helpers/test-cluster.js'
import { buildViolationQueries } from './invariants.js'
import { runRandomClient } from './random-client.js'

const SEED = process.env.SOAK_SEED ?? 'demitasse'
const DURATION_MS = Number(process.env.SOAK_SECONDS ?? 120) * 1000
const CLIENT_COUNT = 500
const TIMINGS = {
  searchTimeoutMs: 1500,
  fitPreferenceMs: 700,
  fitOverrideMs: 200,
  alertDelayMs: 100,
  connectTimeoutMs: 2500,
  callDurationMs: 2000,
  roomCloseDelayMs: 500,
}
// Longer than a search, a connect timeout, a call and its room's close together.
const DRAIN_MS = 10_000
// A quarter of the members have two credits, so that last credits race with matches.
const INITIAL_CREDITS_SQL = "CASE WHEN id::text < '4' THEN 2 ELSE 1000 END"

async function restartServersUntil(servers, endTime) {
  const random = seedrandom(`${SEED}:faults`)
  let restartCount = 0
  while (Date.now() < endTime) {
    await sleep(2000 + random() * 4000)
    const server = servers[Math.floor(random() * servers.length)]
    const signal = random() < 0.75 ? 'SIGKILL' : 'SIGTERM'
    assert.ok(!(await server.stop(signal)), 'A server process exited with an error')
    await server.start()
    restartCount++
  }
  return restartCount
}

async function insertChapter(database, members) {
  const [{ chapter_id: chapterId }] = await database.queryRows(
    `WITH chapter AS (
       INSERT INTO chapters (name, description, owner_id, invite_code)
       VALUES ('Soak', '', ($1::uuid[])[1], 'soak') RETURNING id
     )
     INSERT INTO chapter_members SELECT id, unnest($1) FROM chapter RETURNING chapter_id`,
    [members.map((member) => member.id)],
  )
  return chapterId
}

test(`soak with seed "${SEED}"`, { timeout: DURATION_MS + 120_000 }, async (context) => {
  const { database, servers } = await setUpCluster(context, { timings: TIMINGS, logLevel: 'error' })
  const members = await insertMembers(database, CLIENT_COUNT)
  await database.queryRows(`UPDATE users SET credits = ${INITIAL_CREDITS_SQL}`)
  // In a pool this small the same members meet again, which exercises the prohibitions.
  const chapterId = await insertChapter(database, members.slice(0, 16))
  const shared = {
    serverUrls: servers.map((server) => server.url),
    chapterId,
    endTime: Date.now() + DURATION_MS,
  }

  const [restartCount, ...errorCodes] = await Promise.all([
    restartServersUntil(servers, shared.endTime),
    ...members.map((member, index) =>
      runRandomClient({ ...shared, member, random: seedrandom(`${SEED}:${index}`) }),
    ),
  ])
  await sleep(DRAIN_MS)

  const liveCallCount = await countRows(database, 'calls WHERE started_at IS NOT NULL')
  context.diagnostic(
    `${restartCount} restarts, ${await countRows(database, 'queue_entries')} searches, ${liveCallCount} live calls`,
  )
  await context.test('calls took place', () => assert.ok(liveCallCount > 100))
  await context.test('no action caused a server error', () =>
    assert.ok(!errorCodes.flat().includes('internal_error')),
  )
  for (const [name, query] of Object.entries(
    buildViolationQueries({ initialCreditsSql: INITIAL_CREDITS_SQL }),
  )) {
    await context.test(name, async () => assert.deepEqual(await database.queryRows(query), []))
  }
})
