// One-time codes. No response reveals whether an address has an account until it is verified.
import { randomInt } from 'node:crypto'

import { LIMITS } from '@demitasse/core'
import { ApiError } from '@demitasse/protocol'

import { createSharedLimiter } from '../rate-limits.js'
import { createKeyedHasher } from '../signing.js'
import { createSession } from './sessions.js'
import * as store from './store.js'

function generateCode() {
  return String(randomInt(10 ** LIMITS.signInCodeLength)).padStart(LIMITS.signInCodeLength, '0')
}

export function createSignInService({ database, mailer, settings, timings, rateLimits }) {
  const hashEmail = createKeyedHasher(settings.serverSecret, 'email')
  const hashCode = createKeyedHasher(settings.serverSecret, 'code')
  const hashIpAddress = createKeyedHasher(settings.serverSecret, 'ip-address')

  function createLimiter(name, message) {
    return createSharedLimiter(rateLimits[name], { database, keyPrefix: name, message })
  }
  const ipAddressLimiter = createLimiter('codesPerIpAddress')
  const emailLimiters = [
    createLimiter('codesPerEmail', 'Too many codes for this address. Try again in 15 minutes.'),
    createLimiter('dailyCodesPerEmail', 'Too many codes for this address. Try again tomorrow.'),
  ]

  async function sendCode({ email, ipAddress }) {
    const emailHash = hashEmail(email)
    await ipAddressLimiter.consumePoint(hashIpAddress(ipAddress))
    for (const limiter of emailLimiters) await limiter.consumePoint(emailHash)

    const code = generateCode()
    await store.upsertCode(database, {
      emailHash,
      codeHash: hashCode(`${email}:${code}`),
      attemptCount: LIMITS.signInCodeAttempts,
      ttlMs: timings.signInCodeTtlMs,
    })
    try {
      await mailer.sendMail({
        to: email,
        subject: `${code} is your Demitasse code`,
        text:
          `Your Demitasse sign-in code is ${code}.\n\n` +
          `It works once, for ${Math.round(timings.signInCodeTtlMs / 60_000)} minutes.\n` +
          'If you did not ask for it, you can ignore this e-mail.\n',
      })
    } catch (error) {
      throw Object.assign(new ApiError('mail_unavailable'), { cause: error })
    }
  }

  async function verifyCode({ email, code }) {
    const emailHash = hashEmail(email)
    const codeHash = hashCode(`${email}:${code}`)
    if (!(await store.consumeCodeAttempt(database, { emailHash, codeHash }))) {
      throw new ApiError('invalid_code')
    }
    for (const limiter of emailLimiters) await limiter.resetPoints(emailHash)

    const user = await store.selectUserByEmail(database, email)
    const token = await createSession(database, user ? { userId: user.id } : { signUpEmail: email })
    return { token, user }
  }

  return { sendCode, verifyCode }
}
