import * as z from 'zod'

import { idSchema } from '../fields.js'
import { emptyRecord } from '../records.js'

export const idParams = z.object({ id: idSchema })

/** `endpoint` is `'METHOD /path'`. Access defaults to `member` and the response to `{}`. */
export function defineRoute(endpoint, summary, options = {}) {
  const [method, path] = endpoint.split(' ')
  return { method, path, summary, access: 'member', response: emptyRecord, ...options }
}

/** A cursor-paginated GET route whose items match `item`. `filters` adds query parameters. */
export function defineListRoute(path, summary, { item, filters, ...options }) {
  return defineRoute(`GET ${path}`, summary, {
    query: z.object({ cursor: z.string().max(2000).optional(), ...filters }),
    response: z.object({ items: z.array(item), nextCursor: z.string().nullable() }),
    ...options,
  })
}
