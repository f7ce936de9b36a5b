const SAMPLE_INTERVAL_MS = 100
const MINIMUM_AMPLITUDE = 0.01

/** Calls `onSound` once when `track` carries sound. Stops by itself when the track ends. */
export function detectSound(track, onSound) {
  const context = new AudioContext()
  const analyser = new AnalyserNode(context, { fftSize: 8192 })
  const samples = new Float32Array(analyser.fftSize)
  context.createMediaStreamSource(new MediaStream([track])).connect(analyser)

  const timer = setInterval(() => {
    analyser.getFloatTimeDomainData(samples)
    const hasSound = samples.some((sample) => Math.abs(sample) > MINIMUM_AMPLITUDE)
    if (!hasSound && track.readyState === 'live') return
    clearInterval(timer)
    context.close()
    if (hasSound) onSound()
  }, SAMPLE_INTERVAL_MS)
}
