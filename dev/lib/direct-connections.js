/** A stand-in for the TURN configuration: peers connect directly, so no coturn is needed. */
export function getDirectRtcConfiguration() {
  return { iceTransportPolicy: 'all', iceServers: [] }
}
