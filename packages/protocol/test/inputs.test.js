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

test('a huge list is refused before its items are parsed', () => {
  assert.throws(() => parseProfile({ links: Array(50_000).fill('%') }), {
    message: 'Add up to 3 links.',
  })
})

test('a name of invisible characters counts as missing', () => {
  for (const displayName of [' \u200b\u00a0\t', '\u3164', '\u200e\u200d', '\u2800']) {
    assert.throws(() => parseProfile({ displayName }), { message: 'Enter your name.' })
  }
})

test('a link with a long non-Latin path is accepted', () => {
  const [link] = parseProfile({ links: [`linkedin.com/in/${'я'.repeat(60)}`] }).links
  assert.equal(decodeURI(link), `https://linkedin.com/in/${'я'.repeat(60)}`)
})

test('stacked combining marks cannot exceed the size limit', () => {
  assert.throws(() => parseProfile({ displayName: `a${'\u0301'.repeat(5000)}` }), {
    message: /60 characters/,
  })
})

test('a code in full-width, Arabic or Persian digits is accepted', () => {
  for (const code of ['１２３－４５６\n', '\u200e١٢٣٤٥٦', '۱۲۳ ۴۵۶']) {
    assert.equal(parseInput(codeVerificationInput, { email: 'a@b.co', code }).code, '123456', code)
  }
})

test('keyboard and paste variants of an address are the same address', () => {
  for (const email of ['i.o’brien@b.co', "İ.O'Brien@b.co", "\u2068i.o'brien＠b.co\u2069"]) {
    assert.equal(parseInput(codeRequestInput, { email }).email, "i.o'brien@b.co", email)
  }
})

test('an address with a misplaced dot is refused', () => {
  for (const email of ['a..b@c.co', '.a@c.co', 'a.@c.co']) {
    assert.throws(() => parseInput(codeRequestInput, { email }), { code: 'invalid_input' }, email)
  }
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
