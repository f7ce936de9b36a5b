// Runs socket sends in order, a slice per event loop iteration. Database responses are handled
// between slices, so the next transaction runs while the events of the previous one go out.
const SLICE_SIZE = 25

export function createSendQueue() {
  const sends = []

  function runSlice() {
    const slice = sends.splice(0, SLICE_SIZE)
    if (sends.length > 0) setImmediate(runSlice)
    for (const send of slice) send()
  }

  return function enqueueSend(send) {
    if (sends.length === 0) setImmediate(runSlice)
    sends.push(send)
  }
}
