import { setTimeout as sleep } from 'node:timers/promises'

/** Polls `readValue` and returns its first truthy result. */
export async function waitUntil(readValue, timeoutMs = 15_000) {
  const deadline = Date.now() + timeoutMs
  while (Date.now() < deadline) {
    const value = await readValue()
    if (value) return value
    await sleep(20)
  }
  throw new Error(`Condition still false after ${timeoutMs} ms: ${readValue}`)
}
