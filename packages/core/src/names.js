// Short forms of a display name.
import { splitGraphemes } from 'unicode-segmenter/grapheme'

function splitName(displayName) {
  const words = displayName.split(' ')
  const hasHonorific = words.length > 1 && /^(dr|mr|mrs|ms|mx|prof)\.?$/i.test(words[0])
  return hasHonorific ? words.slice(1) : words
}

export function getFirstName(displayName) {
  return splitName(displayName)[0]
}

export function getInitials(displayName) {
  const words = splitName(displayName)
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words
  return outerWords
    .map((word) => [...splitGraphemes(word)][0])
    .join('')
    .toUpperCase()
}
