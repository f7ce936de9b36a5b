// Runs one pass per pool at a time. Joins that arrive during a pass share the next one.
const MAX_BATCH_SIZE = 500

export function createPassScheduler({ runPass, enqueueSend }) {
  const pendingRequestsByPool = new Map()

  async function runBatch(chapterId, requests) {
    const joinRequests = requests.filter((request) => request.join)
    try {
      const results = await runPass(
        chapterId,
        joinRequests.map((request) => request.join),
      )
      joinRequests.forEach((request, index) => (request.result = results[index]))
      // Resolving a join sends its acknowledgement.
      for (const request of requests) enqueueSend(() => request.resolve(request.result))
    } catch (error) {
      for (const request of requests) request.reject(error)
    }
  }

  async function drainPool(chapterId, requests) {
    while (requests.length > 0) await runBatch(chapterId, requests.splice(0, MAX_BATCH_SIZE))
    pendingRequestsByPool.delete(chapterId)
  }

  /** Resolves after a pass that began after this call, with the result of the optional `join`. */
  return function requestPass(chapterId, join) {
    return new Promise((resolve, reject) => {
      if (!pendingRequestsByPool.has(chapterId)) {
        const requests = []
        pendingRequestsByPool.set(chapterId, requests)
        // Joins read in the same event loop iteration share the first pass.
        setImmediate(drainPool, chapterId, requests)
      }
      pendingRequestsByPool.get(chapterId).push({ join, resolve, reject })
    })
  }
}
