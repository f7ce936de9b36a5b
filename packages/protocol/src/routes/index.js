// The HTTP route table. The server, the app's client and the OpenAPI document are built from it.
import { ACCOUNT_ROUTES } from './account.js'
import { CHAPTER_ROUTES } from './chapters.js'
import { INBOX_ROUTES } from './inbox.js'
import { MEETING_ROUTES } from './meetings.js'
import { SAFETY_ROUTES } from './safety.js'

/**
 * @typedef {object} Route
 * @property {string} method
 * @property {string} path
 * @property {string} summary
 * @property {'public' | 'signup' | 'account' | 'member'} access `signup` requires a sign-up token,
 *   `account` an active or suspended member, and `member` an active member.
 * @property {string} [topic] The `data:changed` topic that invalidates the response.
 * @property {object} [params]
 * @property {object} [query]
 * @property {object} [body]
 * @property {string} [fileField] The multipart field of an upload.
 * @property {object} [response] Absent when the response is not JSON.
 */

/** @type {Record<string, Route>} */
export const ROUTES = {
  ...ACCOUNT_ROUTES,
  ...MEETING_ROUTES,
  ...INBOX_ROUTES,
  ...CHAPTER_ROUTES,
  ...SAFETY_ROUTES,
}

export function buildRoutePath(route, params = {}) {
  return route.path.replace(/:(\w+)/g, (match, name) => encodeURIComponent(params[name]))
}
