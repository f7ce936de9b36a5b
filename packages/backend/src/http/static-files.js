// Serves the built room page at /room and the built web client under /app.
import { fileURLToPath } from 'node:url'

import fastifyStatic from '@fastify/static'

export const ROOM_DIRECTORY = fileURLToPath(new URL('../../../room/dist', import.meta.url))
export const WEB_CLIENT_DIRECTORY = fileURLToPath(new URL('../../../app/dist', import.meta.url))

/** Files under `assetDirectories` have content hashes in their names, so they are immutable. */
function serveSite(app, { prefix, directory, assetDirectories, pagePaths }) {
  for (const name of assetDirectories) {
    app.get(`${prefix}/${name}/*`, (request, reply) =>
      reply.sendFile(request.params['*'], `${directory}/${name}`, {
        maxAge: '1y',
        immutable: true,
      }),
    )
  }
  for (const path of pagePaths) {
    app.get(path, (request, reply) => reply.sendFile('index.html', directory))
  }
}

export async function serveStaticFiles(app, { webClient }) {
  await app.register(fastifyStatic, { serve: false })
  app.get('/', (request, reply) => reply.redirect(webClient.url))
  serveSite(app, {
    prefix: '/room',
    directory: ROOM_DIRECTORY,
    assetDirectories: ['assets'],
    pagePaths: ['/room'],
  })
  if (!webClient.directory) return

  app.get('/app/favicon.ico', (request, reply) =>
    reply.sendFile('favicon.ico', webClient.directory),
  )
  serveSite(app, {
    prefix: '/app',
    directory: webClient.directory,
    assetDirectories: ['_expo', 'assets'],
    pagePaths: ['/app', '/app/*'],
  })
}
