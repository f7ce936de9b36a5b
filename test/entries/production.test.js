import assert from 'node:assert/strict'
import { spawnSync } from 'node:child_process'
import { test } from 'node:test'
import { gzipSync } from 'node:zlib'

import { PRODUCTION_ENTRY, startProductionStack } from '../helpers/production-stack.js'

test('start-up stops and names every missing or bad setting', () => {
  const env = {
    PUBLIC_URL: 'http://example.com',
    PORT: 'eighty',
    SERVER_SECRET: 'short',
    TURN_URLS: 'stun:example.com',
  }

  const { status, stdout } = spawnSync(process.execPath, [PRODUCTION_ENTRY], {
    env,
    encoding: 'utf8',
  })

  assert.equal(status, 1)
  for (const name of [
    ...Object.keys(env),
    'DATABASE_URL',
    'SMTP_URL',
    'MAIL_FROM',
    'TURN_SECRET',
  ]) {
    assert.match(stdout, new RegExp(`${name} must`))
  }
})

test('the production server', async (context) => {
  const stack = await startProductionStack()
  context.after(stack.close)
  const page = await fetch(`${stack.url}/app/chapter/deep-link`)
  const scriptPaths = [...(await page.text()).matchAll(/<script src="([^"]+)"/g)].map(
    (match) => match[1],
  )

  await context.test('sends security headers', () => {
    assert.match(page.headers.get('content-security-policy'), /script-src 'self';/)
    assert.match(page.headers.get('strict-transport-security'), /max-age/)
    assert.equal(page.headers.get('x-content-type-options'), 'nosniff')
  })

  await context.test('serves one compressed script of under 850 KB gzip', async () => {
    assert.equal(scriptPaths.length, 1)
    const script = await fetch(`${stack.url}${scriptPaths[0]}`, {
      headers: { 'accept-encoding': 'gzip' },
    })
    assert.equal(script.headers.get('content-encoding'), 'gzip')
    assert.ok(gzipSync(await script.arrayBuffer()).length < 850_000)
  })

  await context.test('exits cleanly on SIGTERM and lets its clients reconnect', async () => {
    const member = await stack.createMember()
    assert.equal(await stack.stopServer(), 0)
    assert.equal(await member.takeEvent('disconnect'), 'transport close')
  })

  await context.test('logs one JSON object per line', () => {
    const messages = stack.logLines.map((line) => JSON.parse(line).msg)
    assert.ok(messages.includes('request completed'))
  })
})
