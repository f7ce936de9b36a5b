// Rate limits as `points` per `duration` seconds.
import { ApiError } from '@demitasse/protocol'
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible'

import { throwDatabaseError } from './database/index.js'

export const RATE_LIMITS = {
  codesPerEmail: { points: 5, duration: 15 * 60 },
  dailyCodesPerEmail: { points: 20, duration: 24 * 60 * 60 },
  // High enough for a conference venue behind one IP address.
  codesPerIpAddress: { points: 2000, duration: 60 * 60 },
  writesPerMember: { points: 300, duration: 60 },
  eventsPerSocket: { points: 200, duration: 10 },
}

function wrapLimiter(limiter, message) {
  function throwRefusal(rejection) {
    if (rejection instanceof RateLimiterRes) throw new ApiError('rate_limited', message)
    throwDatabaseError(rejection)
  }
  return {
    consumePoint: (key) => limiter.consume(key).catch(throwRefusal),
    resetPoints: (key) => limiter.delete(key).catch(throwDatabaseError),
  }
}

/** A limiter that counts in this process only. */
export function createLocalLimiter(limit) {
  return wrapLimiter(new RateLimiterMemory(limit))
}

/** A limiter that all processes share through the database. */
export function createSharedLimiter(limit, { database, keyPrefix, message }) {
  const limiter = new RateLimiterPostgres({
    ...limit,
    keyPrefix,
    storeClient: database.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  })
  return wrapLimiter(limiter, message)
}
