import { isLoopbackUrl } from '@demitasse/core'
import nodemailer from 'nodemailer'

const TIMEOUT_MS = 10_000

/** The production mailer. It requires TLS unless the SMTP server is on loopback. */
export function createSmtpMailer({ smtpUrl, mailFrom }) {
  // Nodemailer gives URL parameters precedence over other options.
  const url = new URL(smtpUrl)
  if (!isLoopbackUrl(smtpUrl)) {
    url.searchParams.set('requireTLS', 'true')
    url.searchParams.delete('ignoreTLS')
  }
  const transport = nodemailer.createTransport({
    url: url.href,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  })
  return {
    async sendMail({ to, subject, text }) {
      await transport.sendMail({ from: mailFrom, to: { address: to }, subject, text })
    },
  }
}
