// One signed-in socket client that acts at random until `endTime`.
import { setTimeout as sleep } from 'node:timers/promises'

import { createApiClient } from '../../dev/lib/api-client.js'
import { reportMediaConnected } from '../../dev/lib/member-flows.js'
import { connectSocket } from '../../dev/lib/socket-client.js'

const MAX_PAUSE_MS = 2500
const NO_SHOW_PROBABILITY = 0.1

/** Returns the error codes that the client received, one per refused action. */
export async function runRandomClient({ member, serverUrls, chapterId, random, endTime }) {
  const pickItem = (items) => items[Math.floor(random() * items.length)]
  const errorCodes = []
  const recordError = (error) => errorCodes.push(error.code ?? 'connection_lost')
  const callRoute = (name, input) =>
    createApiClient(pickItem(serverUrls), member.token)[name](input)
  let client = null
  let match = null

  async function reconnectClient() {
    client?.socket.close()
    client = await connectSocket(pickItem(serverUrls), {
      auth: { token: member.token, instanceId: 'soak' },
    })
    client.socket.on('queue:matched', (newMatch) => {
      match = newMatch
      if (random() > NO_SHOW_PROBABILITY) {
        reportMediaConnected(pickItem(serverUrls), match.roomUrl).catch(recordError)
      }
    })
  }

  const weightedActions = [
    [12, () => client.sendEvent('queue:join', { preferFit: random() < 0.3 })],
    [4, () => client.sendEvent('queue:join', { chapterId })],
    [4, () => client.sendEvent('queue:cancel')],
    [3, () => client.sendEvent(pickItem(['activity:sync', 'activity:claim', 'activity:dismiss']))],
    [3, () => match && client.sendEvent('call:end', { callId: match.callId })],
    [2, reconnectClient],
    [1, () => callRoute('startWatch', { body: {} })],
    [
      1,
      () =>
        match &&
        callRoute('createReport', {
          body: { reportedId: match.partner.userId, callId: match.callId, reason: 'spam' },
        }),
    ],
  ]
  const actions = weightedActions.flatMap(([weight, action]) => new Array(weight).fill(action))

  while (Date.now() < endTime) {
    await sleep(random() * MAX_PAUSE_MS)
    try {
      await (client?.socket.connected ? pickItem(actions)() : reconnectClient())
    } catch (error) {
      recordError(error)
    }
  }
  client?.socket.close()
  return errorCodes
}
