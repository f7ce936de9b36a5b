// Deletes rows that are past their retention period.
import { deleteExpiredRows } from './store.js'

const INTERVAL_MS = 15 * 60 * 1000

export function registerRetention({ database, sweep }) {
  sweep.addPeriodicJob({
    name: 'retention',
    intervalMs: INTERVAL_MS,
    run: () => deleteExpiredRows(database),
  })
}
