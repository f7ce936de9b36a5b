// Error codes as [HTTP status, default message]. Messages are shown to members.
export const ERRORS = {
  invalid_input: [400, 'That request could not be read.'],
  invalid_photo: [400, 'Choose a JPEG or PNG picture.'],
  invalid_start_time: [400, 'Pick a time in the future.'],
  unauthenticated: [401, 'Please sign in again.'],
  invalid_code: [401, 'That code is wrong or has expired. Check it, or send a new one.'],
  invalid_ticket: [401, 'This call is no longer open.'],
  underage: [403, 'Demitasse is for people aged 18 and over.'],
  account_suspended: [403, 'Your account is suspended.'],
  profile_required: [403, 'Finish your profile first.'],
  no_credits: [403, 'You have no credits left.'],
  not_connected: [403, 'You can only message your connections.'],
  member_unavailable: [403, 'This member is not available.'],
  not_chapter_member: [403, 'Only members of this chapter can do that.'],
  not_chapter_owner: [403, 'Only the owner of this chapter can do that.'],
  not_found: [404, 'We could not find that. It may have been removed.'],
  invalid_invite: [404, 'This invite link no longer works. Ask the owner for a new one.'],
  already_in_call: [409, 'You are already in a call.'],
  already_busy: [409, 'Finish your current search or call first.'],
  call_not_ended: [409, 'You can do that once a call has taken place.'],
  already_requested: [409, 'A connection request was already sent.'],
  already_connected: [409, 'You are already connected.'],
  already_answered: [409, 'This request was already answered.'],
  event_closed: [409, 'This event is over.'],
  event_full: [409, 'This event is full.'],
  payload_too_large: [413, 'That is too large to send.'],
  rate_limited: [429, 'Too many attempts. Wait a moment and try again.'],
  internal_error: [500, 'Something went wrong on our side. Please try again.'],
  service_unavailable: [503, 'We cannot reach Demitasse. Check your connection and try again.'],
  mail_unavailable: [503, 'We could not send the e-mail. Check the address and try again.'],
}

export class ApiError extends Error {
  constructor(code, message) {
    // An installed app can receive a code that a newer server added.
    const [status, defaultMessage] = ERRORS[code] ?? ERRORS.invalid_input
    super(message ?? defaultMessage)
    this.name = 'ApiError'
    this.code = code
    this.status = status
  }

  /** True when the same request can succeed later. */
  get isRetryable() {
    return this.status === 429 || this.status >= 500
  }

  toResponse() {
    return { error: { code: this.code, message: this.message } }
  }
}

function describeIssue(issue) {
  const fieldPath = issue.path?.join('.')
  return fieldPath
    ? `The value of “${fieldPath}” is missing or not valid.`
    : ERRORS.invalid_input[1]
}

/** Returns `input` parsed by `schema`, or throws `invalid_input` with the first issue's message. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input, { error: describeIssue })
  if (!result.success) throw new ApiError('invalid_input', result.error.issues[0].message)
  return result.data
}
