// Multi-step flows through the real API. A client is a signed-up member with an open socket.
import { createPairId } from '@demitasse/core'

import { connectRoom } from './socket-client.js'

/** Reports a media connection from the seat of `roomUrl`, as its room page would. */
export async function reportMediaConnected(serverUrl, roomUrl) {
  const room = await connectRoom(serverUrl, roomUrl)
  await room.sendEvent('room:connected').finally(() => room.socket.close())
}

/** Queues two socket clients in order and returns their `queue:matched` payloads. */
export async function matchClients(clients, joinPayload) {
  for (const client of clients) await client.sendEvent('queue:join', joinPayload)
  return Promise.all(clients.map((client) => client.takeEvent('queue:matched')))
}

/** Matches two socket clients and makes their call live. Returns the `call:live` payload. */
export async function startLiveCall(serverUrl, clients) {
  const matches = await matchClients(clients)
  await Promise.all(matches.map((match) => reportMediaConnected(serverUrl, match.roomUrl)))
  const [call] = await Promise.all(clients.map((client) => client.takeEvent('call:live')))
  return call
}

/** Runs a call between two socket clients to its end and returns its id. */
export async function completeCall(serverUrl, clients) {
  const { callId } = await startLiveCall(serverUrl, clients)
  await clients[0].sendEvent('call:end', { callId })
  await Promise.all(clients.map((client) => client.takeEvent('call:ended')))
  return callId
}

/** Runs a call, a request and its acceptance. Returns the thread id. */
export async function createConnection(serverUrl, [sender, recipient]) {
  const callId = await completeCall(serverUrl, [sender, recipient])
  const request = await sender.api.createConnectionRequest({ body: { callId } })
  await recipient.api.acceptConnectionRequest({ params: request })
  for (const client of [sender, recipient]) await client.sendEvent('activity:dismiss')
  return createPairId(sender.id, recipient.id)
}

/** Creates a chapter owned by the first member; the others join in order. */
export async function createChapter([owner, ...members], body = { name: 'Lisbon Founders' }) {
  const chapter = await owner.api.createChapter({ body })
  for (const member of members) {
    await member.api.createJoinRequest({ body: { inviteCode: chapter.inviteCode } })
    await owner.api.approveJoinRequest({ params: { id: chapter.id, userId: member.id } })
  }
  return chapter
}

export function scheduleEvent(owner, chapter, { startsInMs, rounds = 1, title = 'Founders hour' }) {
  const startsAt = new Date(Date.now() + startsInMs).toISOString()
  return owner.api.createEvent({ params: chapter, body: { title, startsAt, rounds } })
}

export function sendMessage(client, threadId, body) {
  return client.sendEvent('chat:send', { clientId: crypto.randomUUID(), threadId, body })
}

/** Blocks a stranger by first sharing a chapter with them. */
export async function meetAndBlock(owner, target) {
  await createChapter([owner, target])
  await owner.api.blockMember({ params: target })
}

export function reportMember(reporter, reported, callId) {
  return reporter.api.createReport({ body: { reportedId: reported.id, callId, reason: 'spam' } })
}

export function deleteAccount(member) {
  return member.api.deleteAccount({ body: { confirm: 'DELETE' } })
}
