// A Node.js client for the HTTP API, with one method per route.
import { ApiError, buildRoutePath, ROUTES } from '@demitasse/protocol'

function encodeBody(body) {
  if (body === undefined || body instanceof FormData) return { body, headers: {} }
  return { body: JSON.stringify(body), headers: { 'content-type': 'application/json' } }
}

/** Each method takes `{params, query, body}` and rejects with an ApiError. */
export function createApiClient(serverUrl, token) {
  async function callRoute(route, { params, query, body } = {}) {
    const request = { method: route.method, ...encodeBody(body) }
    if (token) request.headers.authorization = `Bearer ${token}`
    const url = `${serverUrl}${buildRoutePath(route, params)}?${new URLSearchParams(query)}`
    const response = await fetch(url, request)
    if (response.ok) return route.response ? response.json() : response.arrayBuffer()

    const { error } = await response.json()
    throw Object.assign(new ApiError(error.code, error.message), { status: response.status })
  }
  return Object.fromEntries(
    Object.entries(ROUTES).map(([name, route]) => [name, (input) => callRoute(route, input)]),
  )
}

/** `server` is `{url, readCode(email)}`. Returns `{token, user}`; `user` is null for a new address. */
export async function signIn(server, email) {
  const api = createApiClient(server.url)
  await api.requestCode({ body: { email } })
  return api.verifyCode({ body: { email, code: await server.readCode(email) } })
}

/** Creates an adult member with `profile` through the real sign-up routes. */
export async function signUpMember(server, { email, ...profile }) {
  const { token: signUpToken } = await signIn(server, email)
  const signUpApi = createApiClient(server.url, signUpToken)
  const { token, user } = await signUpApi.signUp({ body: { birthDate: '1990-05-17' } })
  const api = createApiClient(server.url, token)
  const { displayName } = await api.updateProfile({ body: profile })
  return { id: user.id, email, displayName, token, api }
}
