import assert from 'node:assert/strict'
import { test } from 'node:test'

import {
  codeRequestInput,
  codeVerificationInput,
  parseInput,
  profileInput,
  signUpInput,
} from '../src/index.js'

const parseProfile = (fields) => parseInput(profileInput, { displayName: 'Ann', ...fields })
const buildList = (length, buildItem) => Array.from({ length }, (value, index) => buildItem(index))

const LIMIT_CASES = {
  intro: [280, (length) => '👨‍👩‍👧'.repeat(length)],
  interests: [10, (length) => buildList(length, (index) => `Topic ${index}`)],
  languages: [5, (length) => ['en', 'de', 'fr', 'es', 'ja', 'pt'].slice(0, length)],
  links: [3, (length) => buildList(length, (index) => `https://example.com/${index}`)],
}

for (const [field, [limit, buildValue]] of Object.entries(LIMIT_CASES)) {
  test(`the limit of ${field} is ${limit}`, () => {
    assert.deepEqual(parseProfile({ [field]: buildValue(limit) })[field], buildValue(limit))
    assert.throws(() => parseProfile({ [field]: buildValue(limit + 1) }), {
      message: new RegExp(` ${limit} `),
    })
  })
}

test('a name of invisible characters counts as missing', () => {
  assert.throws(() => parseProfile({ displayName: ' \u200b\u00a0\t' }), {
    message: 'Enter your name.',
  })
})

test('stacked combining marks cannot exceed the size limit', () => {
  assert.throws(() => parseProfile({ displayName: `a${'\u0301'.repeat(5000)}` }), {
    message: /60 characters/,
  })
})

test('a code in full-width digits is accepted', () => {
  assert.equal(
    parseInput(codeVerificationInput, { email: 'a@b.co', code: '１２３－４５６\n' }).code,
    '123456',
  )
})

test('an address cannot carry a second recipient or a header', () => {
  for (const email of ['a@b.co,c@d.co', 'a@b.co\r\nBcc: c@d.co', '"a" <a@b.co>', 'a@b']) {
    assert.throws(() => parseInput(codeRequestInput, { email }), { code: 'invalid_input' }, email)
  }
})

test('a birth date must exist in the calendar', () => {
  for (const birthDate of ['1990-02-30', '0090-01-01', '17/05/1990']) {
    assert.throws(() => parseInput(signUpInput, { birthDate }), {
      message: 'Enter a real date of birth.',
    })
  }
})
