// Keyset pagination. A list query selects up to PAGE_QUERY_LIMIT rows, each with a `cursor` column.
import { LIMITS } from '@demitasse/core'
import { ApiError } from '@demitasse/protocol'
import * as z from 'zod'

export const PAGE_QUERY_LIMIT = LIMITS.pageSize + 1

// Each schema's default selects the first page.
export const descendingCursor = z.coerce.number().int().default(Number.MAX_SAFE_INTEGER)
export const ascendingCursor = z.coerce.number().int().default(0)

export function decodeCursor(schema, cursor) {
  try {
    return schema.parse(cursor ? JSON.parse(Buffer.from(cursor, 'base64url')) : undefined)
  } catch {
    throw new ApiError('invalid_input', 'That page could not be loaded. Refresh the list.')
  }
}

export function buildPage(rows) {
  const items = rows.slice(0, LIMITS.pageSize)
  const nextCursor =
    rows.length > items.length
      ? Buffer.from(JSON.stringify(items.at(-1).cursor)).toString('base64url')
      : null
  return { items, nextCursor }
}
