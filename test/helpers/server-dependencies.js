import { RATE_LIMITS, WEB_CLIENT_DIRECTORY } from '@demitasse/backend'
import { TIMINGS } from '@demitasse/core'

import { getDirectRtcConfiguration } from '../../dev/lib/direct-connections.js'

/** The `startServer` dependencies of a test server, except for `logger` and `mailer`. */
export function buildServerDependencies({ databaseUrl, port, publicUrl, timings, rateLimits }) {
  const url = publicUrl ?? `http://127.0.0.1:${port}`
  return {
    settings: { databaseUrl, publicUrl: url, host: '127.0.0.1', port, serverSecret: databaseUrl },
    timings: { ...TIMINGS, ...timings },
    rateLimits: { ...RATE_LIMITS, ...rateLimits },
    getRtcConfiguration: getDirectRtcConfiguration,
    webClient: { url: `${url}/app`, directory: WEB_CLIENT_DIRECTORY },
  }
}
