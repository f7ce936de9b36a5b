// Keeps the session in the secret store and the outbox in device storage.
import { deviceStorage, secretStore } from '@demitasse/platform'

import { signedOut } from '@/lib/session/slice'

const SESSION_KEY = 'demitasse.session.v1'
const OUTBOX_KEY = 'demitasse.outbox.v1'

function loadOutbox() {
  return JSON.parse(deviceStorage.getItem(OUTBOX_KEY)) ?? []
}

export function loadPersistedState() {
  return {
    session: JSON.parse(secretStore.getItem(SESSION_KEY)) ?? undefined,
    outbox: loadOutbox(),
  }
}

/** Browser tabs share the storage, so messages that this store never held are kept. */
function saveOutbox(outbox, previousOutbox) {
  const ownIds = new Set([...previousOutbox, ...outbox].map((message) => message.clientId))
  const otherMessages = loadOutbox().filter((message) => !ownIds.has(message.clientId))
  deviceStorage.setItem(OUTBOX_KEY, JSON.stringify([...otherMessages, ...outbox]))
}

export const persistStateChanges = (store) => (next) => (action) => {
  const previousState = store.getState()
  const result = next(action)
  const { session, outbox } = store.getState()

  if (signedOut.match(action)) {
    secretStore.removeItem(SESSION_KEY)
    deviceStorage.removeItem(OUTBOX_KEY)
    return result
  }
  if (session !== previousState.session) secretStore.setItem(SESSION_KEY, JSON.stringify(session))
  if (outbox !== previousState.outbox) saveOutbox(outbox, previousState.outbox)
  return result
}
