import { EventEmitter } from 'node:events'

export function extractCode(text) {
  return text.match(/code is (\d{6})/)[1]
}

/** A stand-in for the mail interface that keeps messages in memory, newest first. */
export function createMemoryMailer() {
  const messages = []
  const events = new EventEmitter()
  return {
    messages,
    events,
    async sendMail(message) {
      messages.unshift({ ...message, sentAt: new Date() })
      events.emit('mail', message)
    },
    readCode: (email) => extractCode(messages.find((message) => message.to === email).text),
  }
}
