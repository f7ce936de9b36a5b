// A stand-in for the HTTP API, as an axios adapter built from the protocol's route table.
import { ApiError, parseInput, ROUTES } from '@demitasse/protocol'

function findRouteName(method, url) {
  return Object.keys(ROUTES).find((name) => {
    const pathPattern = new RegExp(`^${ROUTES[name].path.replace(/:\w+/g, '[^/]+')}$`)
    return ROUTES[name].method === method.toUpperCase() && pathPattern.test(url)
  })
}

/**
 * `responses` maps route names to a response, an array of list items, or an ApiError to refuse
 * with. Bodies and responses are validated against the protocol.
 */
export function createInMemoryServer(responses) {
  const requests = []

  async function handleRequest({ method, url, data }) {
    const name = findRouteName(method, url)
    const route = ROUTES[name]
    requests.push({ name, body: route.body && parseInput(route.body, JSON.parse(data)) })

    const response = responses[name] ?? []
    if (response instanceof ApiError) {
      throw Object.assign(new Error(response.code), { response: { data: response.toResponse() } })
    }
    const body = Array.isArray(response) ? { items: response, nextCursor: null } : response
    return { status: 200, data: route.response.parse(body) }
  }

  return { handleRequest, requests }
}
