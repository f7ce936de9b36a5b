// Runs the statements of docs/moderation.md.
import assert from 'node:assert/strict'
import { readFile } from 'node:fs/promises'
import { test } from 'node:test'

import { matchClients, startLiveCall } from '../../../dev/lib/member-flows.js'
import { countRows, expireSearches, getCredits } from '../../../test/helpers/queries.js'
import { setUpServer } from '../../../test/helpers/set-up-server.js'

const manual = await readFile(new URL('../../../docs/moderation.md', import.meta.url), 'utf8')
const email = 'member@example.com'

/** Runs the manual's statement that follows the comment `-- title`. */
function runStatement(server, title, id) {
  const [, statement] = manual.match(new RegExp(`-- ${title}\\n([^;]+);`))
  return server.queryRows(statement.replace('<id>', id))
}

test('an open report names both members and lists earlier, resolved reports', async (context) => {
  const server = await setUpServer(context)
  const [first, second, reported] = await server.createMembers(3)
  const { id } = await first.api.createReport({ body: { reportedId: reported.id, reason: 'spam' } })
  await second.api.createReport({ body: { reportedId: reported.id, reason: 'fake' } })

  await runStatement(server, 'Resolve a report', id)

  const [report, ...otherReports] = await runStatement(server, 'Review reports')
  assert.deepEqual(otherReports, [])
  assert.deepEqual(
    [report.reporter_name, report.reported_email],
    [second.displayName, reported.email],
  )
  assert.match(report.earlier_reports.join(), new RegExp(`^spam on .+ by ${first.id}$`))
})

test('a ticket is open until it is resolved', async (context) => {
  const server = await setUpServer(context)
  await (
    await server.signUp({ email })
  ).api.createSupportTicket({ body: { subject: 'Credits', body: 'More?' } })
  const [ticket] = await runStatement(server, 'Review tickets')
  assert.deepEqual([ticket.subject, ticket.email], ['Credits', email])

  await runStatement(server, 'Resolve a ticket', ticket.id)

  assert.deepEqual(await runStatement(server, 'Review tickets'), [])
})

test('a suspension ends the search and the socket', async (context) => {
  const server = await setUpServer(context)
  const member = await server.createMember({ email })
  await member.sendEvent('queue:join')

  await runStatement(server, 'Suspend')

  assert.equal(await member.takeEvent('disconnect'), 'io server disconnect')
  assert.equal(await countRows(server, "queue_entries WHERE state = 'cancelled'"), 1)
})

test('a suspension ends the call', async (context) => {
  const server = await setUpServer(context)
  const partner = await server.createMember()
  await startLiveCall(server.url, [await server.createMember({ email }), partner])
  await runStatement(server, 'Suspend')
  assert.equal((await partner.takeEvent('call:ended')).state, 'ended')
})

test('a reinstated member can search again', async (context) => {
  const server = await setUpServer(context)
  const member = await server.createMember({ email })
  await runStatement(server, 'Suspend')
  await member.takeEvent('disconnect')

  await runStatement(server, 'Reinstate')

  const client = await server.connectMember(member)
  assert.equal((await client.sendEvent('queue:join')).state, 'waiting')
})

test('a member who has deleted their account can still be suspended', async (context) => {
  const server = await setUpServer(context)
  const member = await server.signUp({ email })
  await member.api.deleteAccount({ body: { confirm: 'DELETE' } })

  await runStatement(server, 'Suspend a deleted account', member.id)

  await assert.rejects(server.signUp({ email }), { code: 'account_suspended' })
})

test('a deleted account can be reinstated', async (context) => {
  const server = await setUpServer(context)
  const member = await server.signUp({ email })
  await runStatement(server, 'Suspend')
  await member.api.deleteAccount({ body: { confirm: 'DELETE' } })

  await runStatement(server, 'Reinstate a deleted account', member.id)

  assert.equal(await getCredits(await server.signUp({ email })), 10)
})

test('credits can be granted', async (context) => {
  const server = await setUpServer(context)
  const member = await server.signUp({ email })
  await runStatement(server, 'Grant credits')
  assert.equal(await getCredits(member), 20)
})

test('daily metrics count no-matches, fits, failed calls and alerts', async (context) => {
  const server = await setUpServer(context, { timings: { alertDelayMs: 0 } })
  const watcher = await server.createMember({ focus: 'hiring' })
  const searcher = await server.createMember({ focus: 'job_seeking' })
  const failingPair = await server.createMembers(2)
  await matchClients(failingPair)
  await failingPair[0].sendEvent('queue:cancel')
  await watcher.sendEvent('queue:join')
  await expireSearches(server)
  await watcher.takeEvent('queue:expired')
  await watcher.api.startWatch({ body: {} })
  await searcher.sendEvent('queue:join')
  await watcher.takeEvent('watch:alert')
  await startLiveCall(server.url, [searcher, watcher])

  const [metrics] = await runStatement(server, 'Queue metrics')

  assert.ok(metrics.median_wait_seconds > 0)
  assert.deepEqual(metrics, {
    ...metrics,
    searches: 5,
    no_match_share: '0.200',
    good_fit_share: '0.500',
    failed_calls: 1,
    alerts_sent: 1,
    alerts_leading_to_call: 1,
  })
})
