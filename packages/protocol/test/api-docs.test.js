import assert from 'node:assert/strict'
import { readFile } from 'node:fs/promises'
import { test } from 'node:test'

import { buildApiDocs } from '../../../dev/lib/api-docs.js'

test('the generated API docs match the protocol', async () => {
  for (const [url, contents] of buildApiDocs()) {
    assert.ok((await readFile(url, 'utf8')) === contents, `${url} is stale; run "npm run docs"`)
  }
})
