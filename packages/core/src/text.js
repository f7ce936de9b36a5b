// Normalization of user-typed text.
import deburr from 'lodash/deburr.js'
import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme'

// Control characters except tab and line feed, lone surrogates, zero-width spaces and
// bidirectional overrides. Zero-width joiners stay because emoji and some scripts need them.
const UNPRINTABLE_PATTERN = /(?![\t\n])[\p{Cc}\p{Cs}\u200b\u202a-\u202e\ufeff]/gu

export function countCharacters(text) {
  return countGraphemes(text)
}

export function normalizeParagraphs(text) {
  return text.replace(/\r\n?/g, '\n').replace(UNPRINTABLE_PATTERN, '').normalize('NFC').trim()
}

export function normalizeLine(text) {
  return normalizeParagraphs(text).replace(/\s+/g, ' ')
}

/** Folds case, accents and character width so that equivalent spellings compare equal. */
export function foldText(text) {
  return deburr(normalizeLine(text).normalize('NFKD').toLowerCase()).replaceAll('ς', 'σ')
}

/** Returns the values of `first` that also occur in `second`, compared with `foldText`. */
export function findSharedValues(first, second) {
  const foldedValues = new Set(second.map(foldText))
  return first.filter((value) => foldedValues.has(foldText(value)))
}

function splitName(displayName) {
  const words = displayName.split(' ')
  const hasHonorific = words.length > 1 && /^(dr|mr|mrs|ms|mx|prof)\.?$/i.test(words[0])
  return hasHonorific ? words.slice(1) : words
}

export function getFirstName(displayName) {
  return splitName(displayName)[0]
}

export function getInitials(displayName) {
  const words = splitName(displayName)
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words
  return outerWords
    .map((word) => [...splitGraphemes(word)][0])
    .join('')
    .toUpperCase()
}
