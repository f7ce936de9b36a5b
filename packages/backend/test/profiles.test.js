import assert from 'node:assert/strict'
import { test } from 'node:test'

import { completeCall, createChapter, matchClients } from '../../../dev/lib/member-flows.js'
import { setUpServer } from '../../../test/helpers/set-up-server.js'

test('a saved profile is normalized and keeps markup as text', async (context) => {
  const server = await setUpServer(context)
  const member = await server.signUp()
  const intro = `<b>Hi</b>'); DROP TABLE users; -- 👩‍💻`
  const interests = ['AI', 'ai', '{a,"b"}']

  await member.api.updateProfile({
    body: { displayName: '  Zoe\u0308   Müller\0', intro, interests, links: ['linkedin.com/in/x'] },
  })

  const { profile } = await member.api.getAccount()
  assert.equal(profile.displayName, 'Zoë Müller')
  assert.equal(profile.intro, intro)
  assert.deepEqual(profile.interests, ['AI', '{a,"b"}'])
  assert.deepEqual(profile.links, ['https://linkedin.com/in/x'])
})

test('changing the focus keeps the other fields', async (context) => {
  const server = await setUpServer(context)
  const member = await server.signUp({ role: 'Founder' })
  const profile = await member.api.updateFocus({ body: { focus: 'hiring' } })
  assert.deepEqual([profile.focus, profile.role], ['hiring', 'Founder'])
})

test('a call partner sees the profile without address or birth date', async (context) => {
  const server = await setUpServer(context)
  const [viewer, member] = await server.createMembers(2)
  await completeCall(server.url, [viewer, member])

  const profile = await viewer.api.getProfile({ params: member })

  assert.equal(profile.displayName, member.displayName)
  assert.doesNotMatch(JSON.stringify(profile), /@example\.com|1990-05-17/)
})

test('a match that never went live does not open the profile', async (context) => {
  const server = await setUpServer(context)
  const [viewer, member] = await server.createMembers(2)
  await matchClients([viewer, member])
  await assert.rejects(viewer.api.getProfile({ params: member }), { status: 404 })
})

test('members of one chapter see each other', async (context) => {
  const server = await setUpServer(context)
  const [owner, viewer, member] = await server.createMembers(3)
  await createChapter([owner, viewer, member])
  assert.equal((await viewer.api.getProfile({ params: member })).userId, member.id)
})

test('a join request opens the profile to the owner only', async (context) => {
  const server = await setUpServer(context)
  const [owner, member, requester] = await server.createMembers(3)
  const { inviteCode } = await createChapter([owner, member])
  await requester.api.createJoinRequest({ body: { inviteCode } })

  assert.equal((await owner.api.getProfile({ params: requester })).userId, requester.id)
  await assert.rejects(member.api.getProfile({ params: requester }), { status: 404 })
  await assert.rejects(requester.api.getProfile({ params: owner }), { status: 404 })
})
