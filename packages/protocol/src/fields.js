// Field schemas shared by inputs, records and socket events.
import { countCharacters, FOCUS_VALUES, normalizeLine, normalizeParagraphs } from '@demitasse/core'
import * as z from 'zod'

// The longest emoji sequence has 15 UTF-16 code units. The cap bounds stacked combining marks.
const MAX_CODE_UNITS_PER_CHARACTER = 16

const UUID_PATTERN = '[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}'

export const idSchema = z.guid().toLowerCase()
export const pairIdSchema = z.string().regex(new RegExp(`^${UUID_PATTERN}_${UUID_PATTERN}$`))
export const timestampSchema = z.iso.datetime({ offset: true })
export const focusSchema = z.enum(FOCUS_VALUES).nullable()

function createTextSchema(normalizeText, { maxLength, requiredMessage }) {
  const isWithinLimit = (text) =>
    text.length <= maxLength * MAX_CODE_UNITS_PER_CHARACTER && countCharacters(text) <= maxLength
  const schema = z
    .string(requiredMessage)
    .overwrite(normalizeText)
    .refine(isWithinLimit, `Use ${maxLength.toLocaleString('en')} characters or fewer.`)
    .describe(`At most ${maxLength} characters.`)
  return requiredMessage ? schema.min(1, requiredMessage) : schema.default('')
}

/** Single-line text. It is optional unless `options.requiredMessage` is given. */
export function createLineSchema(options) {
  return createTextSchema(normalizeLine, options)
}

/** Multi-line text. It is optional unless `options.requiredMessage` is given. */
export function createParagraphsSchema(options) {
  return createTextSchema(normalizeParagraphs, options)
}
