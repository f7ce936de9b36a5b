import pino from 'pino'

/** JSON logs. The serializers are allowlists: URLs and database error details hold member data. */
export function createLogger({ level = 'info', destination } = {}) {
  const serializers = {
    req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
    err: (error) => ({
      type: error.name,
      code: error.code,
      message: error.message,
      cause: error.cause?.message,
      stack: error.stack,
    }),
  }
  return pino({ level, serializers }, destination)
}
