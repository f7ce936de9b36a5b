import assert from 'node:assert/strict'
import { test } from 'node:test'

import { meetAndBlock } from '../../../dev/lib/member-flows.js'
import { countRows, suspendMember } from '../../../test/helpers/queries.js'
import { setUpServer } from '../../../test/helpers/set-up-server.js'
import { waitUntil } from '../../../test/helpers/wait-until.js'

test('expired codes, sessions and old queue entries are deleted; current ones stay', async (context) => {
  const server = await setUpServer(context)
  async function createMemberWithSearch() {
    const member = await server.createMember()
    await member.sendEvent('queue:join')
    await member.sendEvent('queue:cancel')
  }
  await createMemberWithSearch()
  await server.queryRows('UPDATE sign_in_codes SET expires_at = now()')
  await server.queryRows('UPDATE sessions SET expires_at = now()')
  await server.queryRows("UPDATE queue_entries SET closed_at = now() - interval '91 days'")
  await createMemberWithSearch()

  await server.restart()
  await waitUntil(async () => (await countRows(server, 'queue_entries')) < 2)

  for (const table of ['sign_in_codes', 'sessions', 'queue_entries']) {
    assert.equal(await countRows(server, table), 1)
  }
})

test('an address hash outlives 30 days only while a suspension or block stands', async (context) => {
  const server = await setUpServer(context)
  const [blocker, blocked, suspended, ordinary] = await server.createMembers(4)
  await meetAndBlock(blocker, blocked)
  await suspendMember(server, suspended)
  for (const member of [blocked, suspended, ordinary]) {
    await member.api.deleteAccount({ body: { confirm: 'DELETE' } })
  }
  await server.queryRows("UPDATE deleted_accounts SET deleted_at = now() - interval '31 days'")

  await server.restart()
  await waitUntil(async () => (await countRows(server, 'deleted_accounts')) < 3)

  const rows = await server.queryRows('SELECT user_id FROM deleted_accounts')
  assert.deepEqual(new Set(rows.map((row) => row.user_id)), new Set([blocked.id, suspended.id]))
})
