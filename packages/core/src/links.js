// A scheme is followed by a non-digit, which separates `mailto:a` from `example.com:8080`.
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:(?!\d)/i
const DOMAIN_PATTERN = /[^.]\.[^.]/

/** Returns `text` as an absolute http(s) URL, https by default, or null if it is not one. */
export function normalizeLink(text) {
  const trimmedText = text.trim()
  if (/\s/.test(trimmedText)) return null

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
