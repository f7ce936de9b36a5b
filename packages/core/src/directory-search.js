// A profile matches a Directory query when its search text contains every search term.
import { FOCUSES } from './focus.js'
import { foldText } from './text.js'

export function buildSearchText({ displayName, role, company, interests, focus }) {
  const focusLabel = focus ? FOCUSES[focus].label : ''
  return [displayName, role, company, focusLabel, ...interests].map(foldText).join('\n')
}

export function splitSearchTerms(query) {
  return foldText(query).split(' ')
}
