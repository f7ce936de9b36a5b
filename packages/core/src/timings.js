const SECOND = 1000
const MINUTE = 60 * SECOND

// Production durations. The server receives them from its entry point.
export const TIMINGS = {
  signInCodeTtlMs: 10 * MINUTE,
  searchTimeoutMs: 120 * SECOND,
  fitPreferenceMs: 30 * SECOND,
  fitOverrideMs: 5 * SECOND,
  watchDurationMs: 30 * MINUTE,
  alertDelayMs: 3 * SECOND,
  connectTimeoutMs: 20 * SECOND,
  callDurationMs: 120 * SECOND,
  roomCloseDelayMs: 5 * SECOND,
  eventBreakMs: 30 * SECOND,
  eventReminderMs: 15 * MINUTE,
  // The sum of these two bounds the time to detect a dead socket.
  pingIntervalMs: 4 * SECOND,
  pingTimeoutMs: 5 * SECOND,
}
