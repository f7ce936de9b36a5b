import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createConnection, sendMessage } from '../../../dev/lib/member-flows.js'
import { setUpServer } from '../../../test/helpers/set-up-server.js'

test('logs hold no token, code, ticket or message text, even after a database error', async (context) => {
  const server = await setUpServer(context)
  const [ann, ben] = await server.createMembers(2)
  const matchPromise = new Promise((resolve) => ann.socket.once('queue:matched', resolve))
  const threadId = await createConnection(server.url, [ann, ben])
  await server.queryRows('ALTER TABLE messages ADD CHECK (false)')
  await assert.rejects(sendMessage(ann, threadId, 'Confidential'), { code: 'internal_error' })

  const logText = server.logLines.splice(0).join('')

  assert.match(logText, /violates check constraint/)
  const ticket = new URL((await matchPromise).roomUrl).hash.slice(1)
  for (const secret of [ann.token, ticket, ann.email, 'Confidential']) {
    assert.ok(!logText.includes(secret), secret)
  }
  assert.doesNotMatch(logText, new RegExp(`(?<!"pid":)\\b${server.readCode(ann.email)}\\b`))
})
