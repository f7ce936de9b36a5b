import ISO6391 from 'iso-639-1'

import { foldText } from './text.js'

export function isLanguageCode(code) {
  return ISO6391.validate(code)
}

export function getLanguageName(code) {
  return ISO6391.getName(code)
}

/** Returns ISO 639-1 codes whose English or native name contains `query`, prefix matches first. */
export function searchLanguages(query) {
  const foldedQuery = foldText(query)
  const prefixMatches = []
  const otherMatches = []
  for (const code of ISO6391.getAllCodes()) {
    const names = [ISO6391.getName(code), ISO6391.getNativeName(code)].map(foldText)
    if (names.some((name) => name.startsWith(foldedQuery))) prefixMatches.push(code)
    else if (names.some((name) => name.includes(foldedQuery))) otherMatches.push(code)
  }
  return [...prefixMatches, ...otherMatches]
}
