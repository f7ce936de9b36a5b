import { ApiError } from '@demitasse/protocol'

/** Returns the ApiError to send for `error`, and logs it if the server is at fault. */
export function resolveApiError(error, logger) {
  const apiError = error instanceof ApiError ? error : new ApiError('internal_error')
  if (apiError.status >= 500) logger.error({ err: error }, 'Request failed')
  return apiError
}

export function requireFound(value) {
  if (!value) throw new ApiError('not_found')
  return value
}
