// Shows the mail stand-in's messages as a page, and as JSON at /messages.
import { once } from 'node:events'
import { createServer } from 'node:http'

import { COLORS } from '@demitasse/core'
import escapeHtml from 'escape-html'

import { extractCode } from './memory-mailer.js'

function renderPage(messages) {
  const items = messages.map(
    ({ to, text, sentAt }) =>
      `<li><b>${extractCode(text)}</b> ${escapeHtml(to)}, ${sentAt.toLocaleTimeString()}</li>`,
  )
  return `<!doctype html><html lang="en"><meta charset="utf-8">
    <meta name="viewport" content="width=device-width"><meta http-equiv="refresh" content="5">
    <title>Demitasse development inbox</title>
    <style>
      body { max-width: 36rem; margin: 2rem auto; padding: 0 1rem; font: 1rem system-ui;
        background: ${COLORS.background}; color: ${COLORS.primary} }
      ul { padding: 0 }
      li { display: block; margin: 0.5rem 0; padding: 1rem; border-radius: 1rem;
        background: ${COLORS.surface} }
      b { display: block; font-size: 1.5rem; color: ${COLORS.accent}; user-select: all }
    </style>
    <h1>Development inbox</h1>
    <ul>${items.join('') || '<li>No mail yet. Ask for a code in the app.</li>'}</ul></html>`
}

export async function startInboxServer({ mailer, port }) {
  const server = createServer((request, response) => {
    const isJson = request.url === '/messages'
    response.setHeader('content-type', isJson ? 'application/json' : 'text/html')
    response.end(isJson ? JSON.stringify(mailer.messages) : renderPage(mailer.messages))
  })
  await once(server.listen(port, '127.0.0.1'), 'listening')
  return server
}
