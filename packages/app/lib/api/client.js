// The HTTP client: one method per protocol route, taking `{params, query, body}`.
import { ApiError, buildRoutePath, ROUTES } from '@demitasse/protocol'
import axios from 'axios'

const TIMEOUT_MS = 15_000
const UPLOAD_OPTIONS = { timeout: 60_000, headers: { 'Content-Type': 'multipart/form-data' } }

export function createApiClient({ apiUrl, getToken, onRefusal }) {
  const http = axios.create({ baseURL: apiUrl, timeout: TIMEOUT_MS })

  async function callRoute(route, { params, query, body, signal, token = getToken() } = {}) {
    const options = route.fileField ? UPLOAD_OPTIONS : {}
    try {
      const response = await http.request({
        ...options,
        method: route.method,
        url: buildRoutePath(route, params),
        params: query,
        data: route.method === 'GET' ? undefined : (body ?? {}),
        headers: { ...options.headers, Authorization: token && `Bearer ${token}` },
        signal,
      })
      return response.data
    } catch (cause) {
      const { code, message } = cause.response?.data?.error ?? {}
      const error = new ApiError(code ?? 'service_unavailable', message)
      onRefusal(error, token)
      throw error
    }
  }

  return Object.fromEntries(
    Object.entries(ROUTES).map(([name, route]) => [name, (input) => callRoute(route, input)]),
  )
}
