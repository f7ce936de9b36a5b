// The one loop that runs all time-driven work. It sleeps until the earliest stored deadline.
const MAX_SLEEP_MS = 250
// Keeps the loop from spinning on a due row that another transaction has locked.
const MIN_SLEEP_MS = 10

/** Rows per transaction when many are due, so that the first events go out during later updates. */
export const DEADLINE_BATCH_SIZE = 250

/** Repeats `processBatch`, which returns its row count, until a batch is not full. */
export async function repeatUntilDrained(processBatch) {
  let rowCount = DEADLINE_BATCH_SIZE
  while (rowCount === DEADLINE_BATCH_SIZE) rowCount = await processBatch()
}

export function createSweep({ database, logger }) {
  const deadlineJobs = []
  const periodicJobs = []
  const runningJobs = new Map()
  let isStopped = false
  let loopPromise
  let wakeLoop = () => {}

  function startJob(job) {
    const promise = job
      .run()
      // A failed job does not wake the loop, which spaces its retries by MAX_SLEEP_MS.
      .then(() => job.deadlineSql && setTimeout(() => wakeLoop(), MIN_SLEEP_MS))
      .catch((error) => logger.error({ err: error, job: job.name }, 'Sweep job failed'))
      .finally(() => runningJobs.delete(job))
    runningJobs.set(job, promise)
  }

  function startPeriodicJobs() {
    for (const job of periodicJobs) {
      if (runningJobs.has(job) || performance.now() < job.nextRunAt) continue
      job.nextRunAt = performance.now() + job.intervalMs
      startJob(job)
    }
  }

  /** Starts the jobs that are due and returns the milliseconds to sleep. */
  async function startDeadlineJobs() {
    const delayExpressions = deadlineJobs.map(
      (job) => `date_part('epoch', (${job.deadlineSql}) - clock_timestamp()) * 1000`,
    )
    const { delays } = await database.queryRow(`SELECT ARRAY[${delayExpressions}] AS delays`)
    let sleepMs = MAX_SLEEP_MS
    deadlineJobs.forEach((job, index) => {
      if (delays[index] === null || runningJobs.has(job)) return
      if (delays[index] <= 0) startJob(job)
      else sleepMs = Math.min(sleepMs, Math.ceil(delays[index]))
    })
    return sleepMs
  }

  async function runLoop() {
    while (!isStopped) {
      const wakePromise = new Promise((resolve) => (wakeLoop = resolve))
      startPeriodicJobs()
      const sleepMs = await startDeadlineJobs().catch((error) => {
        logger.error({ err: error }, 'Reading deadlines failed')
        return MAX_SLEEP_MS
      })
      const timer = setTimeout(wakeLoop, sleepMs)
      await wakePromise
      clearTimeout(timer)
    }
  }

  return {
    /** `job.deadlineSql` selects the job's earliest deadline; `job.run` must move it forward. */
    addDeadlineJob: (job) => deadlineJobs.push(job),
    addPeriodicJob: (job) => periodicJobs.push({ ...job, nextRunAt: 0 }),
    start() {
      loopPromise = runLoop()
    },
    async stop() {
      isStopped = true
      wakeLoop()
      await loopPromise
      await Promise.all(runningJobs.values())
    },
  }
}
