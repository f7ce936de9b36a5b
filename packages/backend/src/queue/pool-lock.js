import { lockPairing } from '../database/index.js'

/** Every change to a pool's entries happens under this lock. Returns the database time. */
export function lockPool(transaction, chapterId) {
  return lockPairing(transaction, `pool:${chapterId ?? 'general'}`)
}
