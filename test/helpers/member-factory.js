import { randomUUID } from 'node:crypto'

import { signUpMember } from '../../dev/lib/api-client.js'
import { connectSocket } from '../../dev/lib/socket-client.js'

/** Member helpers for `server` (`{url, readCode}`). */
export function createMemberFactory(server) {
  function signUp(profile) {
    const suffix = randomUUID().slice(0, 8)
    return signUpMember(server, {
      email: `${suffix}@example.com`,
      displayName: `Member ${suffix}`,
      ...profile,
    })
  }

  /** Returns `member` with a new socket to this server. */
  async function connectMember(member, auth) {
    return {
      ...member,
      ...(await connectSocket(server.url, { auth: { token: member.token, ...auth } })),
    }
  }

  async function createMember(profile) {
    return connectMember(await signUp(profile))
  }

  function createMembers(memberCount) {
    return Promise.all(Array.from({ length: memberCount }, () => createMember()))
  }

  return { signUp, connectMember, createMember, createMembers }
}
