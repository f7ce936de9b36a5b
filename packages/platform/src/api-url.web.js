/** The server serves the web client, so they share an origin. */
export function getApiUrl() {
  return window.location.origin
}
