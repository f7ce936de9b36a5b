import { createHmac, createSecretKey } from 'node:crypto'

/** Returns a keyed hash function. `purpose` separates the hashes made with one secret. */
export function createKeyedHasher(serverSecret, purpose) {
  const key = createSecretKey(serverSecret, 'utf8')
  return (text) => createHmac('sha256', key).update(`${purpose}:${text}`).digest('base64url')
}
