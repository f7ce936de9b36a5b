import { normalizeIdentifier } from './text.js'

// The alphabet has no vowels, so no word in pasted text matches the code pattern. It has no x,
// which the app's font draws as a multiplication sign between digits.
export const INVITE_CODE_ALPHABET = '23456789bcdfghjkmnpqrstvwz'
export const INVITE_CODE_LENGTH = 12

const CODE_PATTERN = `([${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}})`
const LINKED_CODE_PATTERN = new RegExp(`join/${CODE_PATTERN}(?![a-z\\d])`)
const BARE_CODE_PATTERN = new RegExp(`\\b${CODE_PATTERN}\\b`)

/** Extracts the code from a link, a bare code, or text that contains either. Null if absent. */
export function extractInviteCode(text) {
  const normalizedText = normalizeIdentifier(text).toLowerCase()
  const match =
    normalizedText.match(LINKED_CODE_PATTERN) ??
    normalizedText.match(BARE_CODE_PATTERN) ??
    normalizedText.replace(/[\s-]/g, '').match(BARE_CODE_PATTERN)
  return match?.[1] ?? null
}
