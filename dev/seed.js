// Creates the demo data through the real API. Only past dates need SQL.
import { DEMO_MEMBERS } from './demo-members.js'
import { signUpMember } from './lib/api-client.js'
import {
  completeCall,
  createChapter,
  createConnection,
  scheduleEvent,
  sendMessage,
} from './lib/member-flows.js'
import { connectSocket } from './lib/socket-client.js'

const DAY_MS = 24 * 60 * 60 * 1000
const DEMO_SEARCH_HOURS = [8, 9, 12, 12, 13, 16, 17, 17, 18, 18, 18, 18, 19, 19, 20]

async function seedRelationships(serverUrl, [amara, jonas, ines, mei, omar, priya]) {
  const inesThreadId = await createConnection(serverUrl, [ines, amara])
  await sendMessage(amara, inesThreadId, 'Good to meet you. Who built your first prototype?')
  await sendMessage(ines, inesThreadId, 'A small studio in Porto. I can introduce you.')
  const omarThreadId = await createConnection(serverUrl, [omar, amara])
  await sendMessage(omar, omarThreadId, 'Shall we talk about a pilot next week?')
  await sendMessage(priya, await createConnection(serverUrl, [priya, jonas]), 'Thanks for the tip!')
  await mei.api.createConnectionRequest({
    body: { callId: await completeCall(serverUrl, [mei, amara]) },
  })

  const chapter = await createChapter([amara, jonas, ines, omar], {
    name: 'Lisbon Founders (demo)',
    description: 'A demo chapter for people building companies in Lisbon.',
  })
  await priya.api.createJoinRequest({ body: { inviteCode: chapter.inviteCode } })
  const startsAt = new Date(Date.now() + 3 * DAY_MS).setHours(18, 0, 0, 0)
  await scheduleEvent(amara, chapter, { startsInMs: startsAt - Date.now(), rounds: 6 })
}

async function seedHistory(client) {
  await client.query("UPDATE calls SET started_at = started_at - interval '2 days'")
  await client.query(
    `INSERT INTO queue_entries (id, user_id, state, enqueued_at, expires_at, closed_at)
     SELECT gen_random_uuid(), users.id, 'expired', time, time, time
     FROM users, unnest($1::timestamptz[]) AS time`,
    [DEMO_SEARCH_HOURS.map((hour) => new Date(new Date(Date.now() - DAY_MS).setHours(hour, 5)))],
  )
}

/** `server` is `{url, readCode}` and `client` is a pg client on its database. */
export async function seedDemoData(server, client) {
  const members = []
  for (const profile of DEMO_MEMBERS) {
    const member = await signUpMember(server, profile)
    members.push({
      ...member,
      ...(await connectSocket(server.url, { auth: { token: member.token } })),
    })
  }
  await seedRelationships(server.url, members)
  await seedHistory(client)
  for (const member of members) {
    await member.sendEvent('activity:dismiss')
    await member.api.signOut()
  }
}
