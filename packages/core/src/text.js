// Normalization of user-typed text.
import deburr from 'lodash/deburr.js'
import { countGraphemes } from 'unicode-segmenter/grapheme'

// Control characters except tab and line feed, lone surrogates, zero-width spaces and
// bidirectional overrides. Zero-width joiners stay because emoji and some scripts need them.
const UNPRINTABLE_PATTERN = /(?![\t\n])[\p{Cc}\p{Cs}\u200b\u202a-\u202e\ufeff]/gu
const IGNORABLE_PATTERN = /\p{Default_Ignorable_Code_Point}/gu
// U+2800 is the blank Braille pattern.
const VISIBLE_PATTERN = /[^\s\p{Default_Ignorable_Code_Point}\u2800]/u
// U+FF9E and U+FF9F become combining marks under NFKC.
const MARK_RUN_PATTERN = /[\p{M}\uff9e\uff9f]{30}/gu
const HEBREW_AND_ARABIC_MARK_PATTERN = /(?=[\u0591-\u06ed])\p{M}/gu
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g

/** `normalize` is quadratic in a run of combining marks, so long runs are split as in UAX #15. */
function normalizeUnicode(text, form) {
  return text.replace(MARK_RUN_PATTERN, '$&\u034f').normalize(form)
}

export function countCharacters(text) {
  return countGraphemes(text)
}

export function normalizeParagraphs(text) {
  const printableText = text.replace(/\r\n?/g, '\n').replace(UNPRINTABLE_PATTERN, '')
  return VISIBLE_PATTERN.test(printableText) ? normalizeUnicode(printableText, 'NFC').trim() : ''
}

export function normalizeLine(text) {
  return normalizeParagraphs(text).replace(/\s+/g, ' ')
}

/** A single line without the invisible characters that pasting can add. */
export function removeInvisibleCharacters(text) {
  return normalizeLine(text.replace(IGNORABLE_PATTERN, ''))
}

/** For addresses, codes and dates: maps keyboard variants of ASCII characters back to ASCII. */
export function normalizeIdentifier(text) {
  return normalizeUnicode(removeInvisibleCharacters(text), 'NFKC')
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/\p{Pd}/gu, '-')
    .replace(ARABIC_DIGIT_PATTERN, (digit) => digit.charCodeAt(0) % 16)
}

/** Folds case, accents, punctuation and width so that equivalent spellings compare equal. */
export function foldText(text) {
  return deburr(normalizeUnicode(normalizeIdentifier(text), 'NFD').toLowerCase())
    .replace(HEBREW_AND_ARABIC_MARK_PATTERN, '')
    .replaceAll('ς', 'σ')
}

/** Returns the values of `first` that also occur in `second`, compared with `foldText`. */
export function findSharedValues(first, second) {
  const foldedValues = new Set(second.map(foldText))
  return first.filter((value) => foldedValues.has(foldText(value)))
}
