// Both ends of the IPC between a test or benchmark and a server that it forks.
import { fork } from 'node:child_process'
import { once } from 'node:events'

/** In the child: reports readiness, answers memory requests and exits with the parent. */
export function announceReady() {
  process.on('disconnect', () => process.exit())
  process.on('message', () => {
    globalThis.gc()
    process.send(process.memoryUsage())
  })
  process.send('ready')
}

/** In the parent: forks `entryUrl` with `options` as JSON and waits for `announceReady`. */
export async function forkServer(entryUrl, options) {
  const child = fork(entryUrl, [JSON.stringify(options)], { execArgv: ['--expose-gc'] })
  await new Promise((resolve, reject) => {
    child.once('message', resolve)
    child.once('exit', (code) => reject(new Error(`${entryUrl} exited with code ${code}`)))
  })
  return child
}

export async function readMemoryUsage(child) {
  child.send('memory')
  const [memoryUsage] = await once(child, 'message')
  return memoryUsage
}

/** Sends `signal` and returns the exit code. Does nothing if `child` has already exited. */
export async function stopProcess(child, signal = 'SIGTERM') {
  if (child.exitCode === null && child.signalCode === null) {
    child.kill(signal)
    await once(child, 'exit')
  }
  return child.exitCode
}
