import { ApiError } from '@demitasse/protocol'

import { requireFound } from '../errors.js'
import { selectOwnCall } from './store.js'

/** Returns the call if `userId` took part in it and it has ended; throws otherwise. */
export async function requireEndedCall(client, { callId, userId }) {
  const call = requireFound(await selectOwnCall(client, { callId, userId }))
  if (!call.isOver) throw new ApiError('call_not_ended')
  return call
}
