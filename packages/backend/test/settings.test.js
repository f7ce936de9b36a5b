import assert from 'node:assert/strict'
import { test } from 'node:test'

import { parseSettings } from '../src/settings.js'

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/demitasse',
  PUBLIC_URL: 'https://example.com',
  SERVER_SECRET: 'a'.repeat(32),
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'Demitasse <hello@example.com>',
  TURN_URLS: 'turn:[2001:db8::1]:3478, turns:example.com:443?transport=tcp',
  TURN_SECRET: 'secret',
  TRUST_PROXY: '10.0.0.0/8, loopback',
}

const INVALID_SETTINGS = [
  ['SMTP_URL', 'smtp:example.com:25'],
  ['MAIL_FROM', 'Demitasse <hello@>'],
  ['TURN_URLS', 'turn:a.example.com;turn:b.example.com'],
  ['TURN_URLS', 'turn:example.com:99999'],
  ['TURN_SECRET', ' '],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '10.0.0.0/33'],
]

test('a list setting is split at commas', () => {
  assert.deepEqual(parseSettings(VALID_ENVIRONMENT).trustProxy, ['10.0.0.0/8', 'loopback'])
})

for (const [name, value] of INVALID_SETTINGS) {
  test(`${name}="${value}" is refused by name`, () => {
    assert.throws(() => parseSettings({ ...VALID_ENVIRONMENT, [name]: value }), {
      message: new RegExp(`^${name} must`),
    })
  })
}
