import { removeInvisibleCharacters } from './text.js'

// A scheme is followed by a non-digit, which separates `mailto:a` from `example.com:8080`.
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:(?!\d)/i
const DOMAIN_PATTERN = /^([\p{L}\p{N}_-]+\.)+\p{L}[\p{L}\p{N}-]+\.?$/u
// The URL parser would encode quotation marks into the host name.
const NON_LINK_PATTERN = /\s|^[\p{Pi}\p{Ps}]/u

/** Returns `text` as an absolute http(s) URL, https by default, or null if it is not one. */
export function normalizeLink(text) {
  const trimmedText = removeInvisibleCharacters(text)
  if (NON_LINK_PATTERN.test(trimmedText)) return null

  let url
  try {
    url = new URL(SCHEME_PATTERN.test(trimmedText) ? trimmedText : `https://${trimmedText}`)
  } catch {
    return null
  }
  const isWebUrl = url.protocol === 'https:' || url.protocol === 'http:'
  const hasCredentials = url.username !== '' || url.password !== ''
  return isWebUrl && !hasCredentials && DOMAIN_PATTERN.test(url.hostname) ? url.href : null
}

export function isLoopbackUrl(url) {
  return /^(localhost|127(\.\d+){3}|\[::1\])$/.test(new URL(url).hostname)
}

/** True for https, and for http on a loopback host. */
export function isSecureUrl(url) {
  const { protocol } = new URL(url)
  return protocol === 'https:' || (protocol === 'http:' && isLoopbackUrl(url))
}
