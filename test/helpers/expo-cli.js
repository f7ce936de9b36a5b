import { execFileSync } from 'node:child_process'
import { fileURLToPath } from 'node:url'

/** Runs the Expo CLI on the production app and returns its standard output. */
export function runExpo(args, { apiUrl = 'https://api.example.com' } = {}) {
  return execFileSync(
    process.execPath,
    [fileURLToPath(import.meta.resolve('expo/bin/cli')), ...args],
    {
      cwd: new URL('../../packages/app', import.meta.url),
      env: { ...process.env, API_URL: apiUrl, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  )
}
