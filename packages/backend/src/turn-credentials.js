import { createHmac } from 'node:crypto'

// Must outlast the connect timeout plus the call.
const CREDENTIAL_TTL_SECONDS = 5 * 60

/** Returns a function that builds a relay-only RTCConfiguration for coturn's `use-auth-secret`. */
export function createRelayConfigurationProvider({ turnUrls, turnSecret }) {
  return function getRtcConfiguration(callId) {
    const username = `${Math.floor(Date.now() / 1000) + CREDENTIAL_TTL_SECONDS}:${callId}`
    const credential = createHmac('sha1', turnSecret).update(username).digest('base64')
    return { iceTransportPolicy: 'relay', iceServers: [{ urls: turnUrls, username, credential }] }
  }
}
