import assert from 'node:assert/strict'
import { test } from 'node:test'

import { foldText, normalizeIdentifier, normalizeParagraphs } from '../src/index.js'

test('equivalent spellings fold to the same text', () => {
  const spellingPairs = [
    ['L’Oréal', "l'oreal"],
    ['Co\u2011founder', 'co-founder'],
    ['أحمد', 'احمد'],
    ['مُحَمَّد', 'محمد'],
    ['שָׂרָה', 'שרה'],
    ['☕\ufe0f', '\u200e☕'],
  ]
  for (const [first, second] of spellingPairs) assert.equal(foldText(first), foldText(second))
})

test('folding keeps the vowel signs that distinguish Devanagari words', () => {
  assert.notEqual(foldText('कुल'), foldText('कल'))
})

test('a long run of combining marks is normalized in chunks of 30', () => {
  const text = `1${'\u0301\u0316'.repeat(30)}`
  const sortedChunk = `${'\u0316'.repeat(15)}${'\u0301'.repeat(15)}`
  for (const normalizeText of [normalizeParagraphs, normalizeIdentifier]) {
    assert.equal(normalizeText(text).replaceAll('\u034f', ''), `1${sortedChunk.repeat(2)}`)
  }
})
