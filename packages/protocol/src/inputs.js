// Schemas for member input. Forms and the server validate with the same schema.
import {
  extractInviteCode,
  FEEDBACK_TAGS,
  foldText,
  isLanguageCode,
  LIMITS,
  normalizeIdentifier,
  normalizeLink,
  REPORT_REASONS,
} from '@demitasse/core'
import * as z from 'zod'

import {
  createLineSchema,
  createParagraphsSchema,
  focusSchema,
  idSchema,
  pairIdSchema,
} from './fields.js'

const EMAIL_MESSAGE = 'Enter an e-mail address like name@example.com.'
const CODE_MESSAGE = 'Enter the six-digit code from the e-mail.'
const BIRTH_DATE_MESSAGE = 'Enter a real date of birth.'
const INVITE_MESSAGE = 'Paste an invite link or its code.'
const LINK_LENGTH_MESSAGE = 'Use a shorter link.'
const ROUNDS_MESSAGE = `Choose 1 to ${LIMITS.eventRounds} rounds.`

function removeDuplicates(values, getKey = (value) => value) {
  const seenKeys = new Set()
  return values.filter((value) => {
    const key = getKey(value)
    const isFirst = !seenKeys.has(key)
    seenKeys.add(key)
    return isFirst
  })
}

// Bounds the items that are parsed before blanks and duplicates are removed.
const MAX_RAW_ITEM_COUNT = 100

function createListSchema(itemSchema, { maxCount, noun, getKey }) {
  const message = `Add up to ${maxCount} ${noun}.`
  function checkRawCount(values, context) {
    if (values?.length > MAX_RAW_ITEM_COUNT) context.addIssue(message)
    return values
  }
  const listSchema = z
    .array(itemSchema)
    .overwrite((values) => removeDuplicates(values.filter(Boolean), getKey))
    .max(maxCount, message)
  return z.preprocess(checkRawCount, listSchema).default([])
}

// The lookahead refuses a dot that is first, doubled or before the @.
const EMAIL_PATTERN =
  /^(?!\.|.*\.[.@])[\p{L}\p{M}\p{N}.!#$&'*+/=?^_~-]+@([\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u

const emailSchema = z
  .string(EMAIL_MESSAGE)
  // A Turkish keyboard capitalizes i as İ, which `toLowerCase` does not reverse.
  .overwrite((text) => normalizeIdentifier(text).replaceAll('İ', 'i').toLowerCase())
  .max(LIMITS.emailLength, { error: EMAIL_MESSAGE, abort: true })
  .regex(EMAIL_PATTERN, EMAIL_MESSAGE)

const codeSchema = z
  .string(CODE_MESSAGE)
  .overwrite((text) => normalizeIdentifier(text).replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${LIMITS.signInCodeLength}}$`), CODE_MESSAGE)

export const codeRequestInput = z.object({ email: emailSchema })

export const codeVerificationInput = z.object({ email: emailSchema, code: codeSchema })

export const signUpInput = z.object({
  birthDate: z.iso.date(BIRTH_DATE_MESSAGE).refine((date) => date >= '1900', BIRTH_DATE_MESSAGE),
})

const interestSchema = createLineSchema({
  maxLength: LIMITS.interestLength,
  requiredMessage: 'Type an interest.',
})

const languageSchema = z
  .string()
  .trim()
  .toLowerCase()
  .refine(isLanguageCode, 'Pick a language from the list.')

// A blank link is valid, and `createListSchema` drops it.
const linkSchema = z
  .string()
  .max(LIMITS.linkLength, { error: LINK_LENGTH_MESSAGE, abort: true })
  .overwrite((text) => normalizeLink(text) ?? text.trim())
  .refine(
    (text) => text === '' || normalizeLink(text) !== null,
    'Enter a web address like linkedin.com/in/you.',
  )
  .max(LIMITS.linkLength, LINK_LENGTH_MESSAGE)

export const profileInput = z.object({
  displayName: createLineSchema({
    maxLength: LIMITS.displayNameLength,
    requiredMessage: 'Enter your name.',
  }),
  role: createLineSchema({ maxLength: LIMITS.roleLength }),
  company: createLineSchema({ maxLength: LIMITS.companyLength }),
  intro: createParagraphsSchema({ maxLength: LIMITS.introLength }),
  focus: focusSchema.default(null),
  interests: createListSchema(interestSchema, {
    maxCount: LIMITS.interestCount,
    noun: 'interests',
    getKey: foldText,
  }),
  languages: createListSchema(languageSchema, {
    maxCount: LIMITS.languageCount,
    noun: 'languages',
  }),
  links: createListSchema(linkSchema, { maxCount: LIMITS.linkCount, noun: 'links' }),
})

export const accountDeletionInput = z.object({
  confirm: z
    .string('Type DELETE to confirm.')
    .overwrite(normalizeIdentifier)
    .toUpperCase()
    .regex(/^DELETE$/, 'Type DELETE to confirm.'),
})

export const feedbackInput = z.object({
  rating: z.int('Choose a rating from 1 to 5.').min(1).max(5),
  tags: createListSchema(z.enum(Object.keys(FEEDBACK_TAGS)), {
    maxCount: Object.keys(FEEDBACK_TAGS).length,
    noun: 'tags',
  }),
})

export const reportInput = z.object({
  reportedId: idSchema,
  callId: idSchema.nullable().default(null),
  reason: z.enum(Object.keys(REPORT_REASONS), 'Choose a reason.'),
  text: createParagraphsSchema({ maxLength: LIMITS.reportLength }),
})

export const supportTicketInput = z.object({
  subject: createLineSchema({
    maxLength: LIMITS.ticketSubjectLength,
    requiredMessage: 'Add a subject.',
  }),
  body: createParagraphsSchema({
    maxLength: LIMITS.ticketBodyLength,
    requiredMessage: 'Tell us how we can help.',
  }),
})

export const messageInput = z.object({
  clientId: z.string().regex(/^[\w.:-]{1,64}$/),
  threadId: pairIdSchema,
  body: createParagraphsSchema({
    maxLength: LIMITS.messageLength,
    requiredMessage: 'Type a message.',
  }),
})

export const chapterInput = z.object({
  name: createLineSchema({
    maxLength: LIMITS.chapterNameLength,
    requiredMessage: 'Give the chapter a name.',
  }),
  description: createParagraphsSchema({ maxLength: LIMITS.chapterDescriptionLength }),
})

export const joinRequestInput = z.object({
  inviteCode: z
    .string(INVITE_MESSAGE)
    .refine((text) => extractInviteCode(text) !== null, { error: INVITE_MESSAGE, abort: true })
    .overwrite(extractInviteCode),
})

export const eventInput = z.object({
  title: createLineSchema({
    maxLength: LIMITS.eventTitleLength,
    requiredMessage: 'Give the event a title.',
  }),
  startsAt: z.iso.datetime({ offset: true, error: 'Pick a date and time.' }),
  rounds: z.int(ROUNDS_MESSAGE).min(1, ROUNDS_MESSAGE).max(LIMITS.eventRounds, ROUNDS_MESSAGE),
})
