function vibrateDevice(pattern) {
  // Browsers log an error for a vibration before the first interaction.
  if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.(pattern)
}

const MATCH_TITLE = 'You have a match · Demitasse'

export function signalMatch() {
  vibrateDevice([60, 60, 60])
  if (!document.hidden || document.title === MATCH_TITLE) return
  const previousTitle = document.title
  document.title = MATCH_TITLE
  document.addEventListener('visibilitychange', () => (document.title = previousTitle), {
    once: true,
  })
}

export function signalCountdownEnd() {
  vibrateDevice(200)
}
