async function openShareSheet(text) {
  try {
    await navigator.share({ text })
  } catch (error) {
    if (error.name !== 'AbortError') throw error
  }
}

/** Null in browsers that have no share sheet. */
export const shareText = navigator.share ? openShareSheet : null
