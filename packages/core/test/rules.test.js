import assert from 'node:assert/strict'
import { test } from 'node:test'

import {
  calculateAge,
  extractInviteCode,
  FOCUS_VALUES,
  getFirstName,
  getInitials,
  getOpener,
  normalizeLink,
  searchLanguages,
  summarizeBusyHours,
  TIMINGS,
} from '../src/index.js'

test('age increases on the birthday', () => {
  assert.equal(calculateAge('2009-01-08', '2027-01-07'), 17)
  assert.equal(calculateAge('2009-01-08', '2027-01-08'), 18)
})

test('a 29 February birthday falls on 1 March in a common year', () => {
  assert.equal(calculateAge('2008-02-29', '2026-02-28'), 17)
  assert.equal(calculateAge('2008-02-29', '2026-03-01'), 18)
})

test('a link without a scheme becomes https', () => {
  assert.equal(normalizeLink(' LinkedIn.com/in/X '), 'https://linkedin.com/in/X')
  assert.equal(normalizeLink('example.com:8443'), 'https://example.com:8443/')
})

test('invisible characters around a pasted link are removed', () => {
  assert.equal(normalizeLink('\u200ea.co/in/x\u200b'), 'https://a.co/in/x')
})

test('anything but a web address is not a link', () => {
  for (const text of [
    'javascript:alert(1)',
    'mailto:a@b.co',
    'ftp://a.co',
    'ann@example.com',
    'word',
    'a b.co',
    '“a.co”',
    '(a.co)',
    'www,a.co',
    'a.co,',
    '1.5',
  ]) {
    assert.equal(normalizeLink(text), null, text)
  }
})

test('an invite code is found in every form that people paste', () => {
  const code = 'h83zwvmkz8qh'
  const texts = [
    code,
    ' H83Z-WVMK Z8QH ',
    `https://a.co/app/join/${code}?utm=1`,
    `Networking opportunities 🎉 <demitasse://join/${code}>.`,
    `Our code is ${code}!`,
  ]
  for (const text of texts) assert.equal(extractInviteCode(text), code, text)
})

test('ordinary text holds no invite code', () => {
  assert.equal(extractInviteCode('Entrepreneur conversation, see https://a.co/app/join/'), null)
})

test('every ordered pair of focuses, including none, has its own opener', () => {
  const focuses = [null, ...FOCUS_VALUES]
  const openers = focuses.flatMap((own) => focuses.map((partner) => getOpener(own, partner)))
  assert.equal(new Set(openers.filter(Boolean)).size, 49)
})

test('languages are found by English or native name, ignoring accents', () => {
  assert.deepEqual(
    [' GERM', 'francais', '日本'].map((query) => searchLanguages(query)[0]),
    ['de', 'fr', 'ja'],
  )
})

test('initials keep whole characters', () => {
  assert.equal(getInitials('👩‍💻 van émile'), '👩‍💻É')
})

test('an honorific is not a first name', () => {
  assert.equal(getFirstName('Dr. Ada Okoye'), 'Ada')
})

test('busy hours need 30 searches by 5 members', () => {
  const summarizeSample = (searchCount, memberCount) =>
    summarizeBusyHours({ buckets: [{ startsAt: 0, searchCount }], memberCount, timeZone: 'UTC' })
  assert.equal(summarizeSample(29, 5), null)
  assert.equal(summarizeSample(30, 4), null)
  assert.equal(summarizeSample(30, 5).peakHour, 0)
})

test('busy hours follow a daylight saving change', () => {
  const buckets = ['2027-03-27T17:00Z', '2027-03-29T16:00Z'].map((time) => ({
    startsAt: new Date(time),
    searchCount: 15,
  }))
  assert.equal(
    summarizeBusyHours({ buckets, memberCount: 5, timeZone: 'Europe/Berlin' }).searchCounts[18],
    30,
  )
})

test('the heartbeat notices a dead socket within 10 seconds', () => {
  assert.ok(TIMINGS.pingIntervalMs + TIMINGS.pingTimeoutMs < 10_000)
})
