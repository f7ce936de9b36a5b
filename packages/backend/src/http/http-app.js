// The Fastify instance: security headers, CORS, size limits and the error format.
import { LIMITS } from '@demitasse/core'
import { ApiError } from '@demitasse/protocol'
import compress from '@fastify/compress'
import cors from '@fastify/cors'
import helmet from '@fastify/helmet'
import multipart from '@fastify/multipart'
import Fastify from 'fastify'

import { resolveApiError } from '../errors.js'

/** Maps the 4xx errors of Fastify and its plugins to the protocol's codes. */
function translateFrameworkError(error) {
  if (error.statusCode === 413) return new ApiError('payload_too_large')
  if (error.statusCode >= 400 && error.statusCode < 500) return new ApiError('invalid_input')
  return error
}

function sendError(error, request, reply) {
  const apiError = resolveApiError(translateFrameworkError(error), request.log)
  reply.code(apiError.status).send(apiError.toResponse())
}

/** Many clients send the JSON content type on a POST that has no body, which Fastify refuses. */
function allowEmptyJsonBody(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error')
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    parseJson(request, text || '{}', done),
  )
}

export async function createHttpApp({ settings, logger, webClient }) {
  const app = Fastify({
    loggerInstance: logger,
    bodyLimit: LIMITS.requestBodyBytes,
    requestTimeout: 120_000,
    trustProxy: settings.trustProxy,
    frameworkErrors: sendError,
  })
  const webClientOrigin = new URL(webClient.url).origin

  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        connectSrc: ["'self'", settings.publicUrl.replace(/^http/, 'ws'), 'blob:', 'data:'],
        imgSrc: ["'self'", 'blob:', 'data:'],
        fontSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        frameAncestors: [webClientOrigin],
        upgradeInsecureRequests: null,
      },
    },
    crossOriginResourcePolicy: { policy: 'same-site' },
    // X-Frame-Options cannot name an origin; `frameAncestors` replaces it.
    frameguard: false,
  })
  await app.register(cors, {
    origin: [webClientOrigin],
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    maxAge: 7200,
  })
  await app.register(compress, { globalDecompression: false })
  await app.register(multipart, { limits: { fileSize: LIMITS.photoBytes, files: 1, parts: 5 } })

  allowEmptyJsonBody(app)
  app.setErrorHandler(sendError)
  app.setNotFoundHandler((request, reply) => sendError(new ApiError('not_found'), request, reply))
  return app
}
