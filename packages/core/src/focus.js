// Networking focuses and the good-fit relation between them.
export const FOCUSES = {
  hiring: {
    label: 'Hiring',
    icon: 'briefcase',
    meaning: 'Looking for people to join a team',
    tip: 'Have one sentence ready on the role you most need to fill.',
  },
  job_seeking: {
    label: 'Job seeking',
    icon: 'search',
    meaning: 'Looking for the next role',
    tip: 'Have one sentence ready on the work you want to do next.',
  },
  mentoring: {
    label: 'Mentoring',
    icon: 'compass',
    meaning: 'Offering advice from experience',
    tip: 'Think of the one topic that people always ask you about.',
  },
  learning: {
    label: 'Learning',
    icon: 'book-open',
    meaning: 'Seeking advice and new ideas',
    tip: 'Pick the one question you would most like answered.',
  },
  fundraising: {
    label: 'Fundraising',
    icon: 'trending-up',
    meaning: 'Raising money for a venture',
    tip: 'Have one sentence ready on what you are building.',
  },
  partnerships: {
    label: 'Partnerships',
    icon: 'link',
    meaning: 'Finding others to build or sell with',
    tip: 'Have one sentence ready on what you bring to a partner.',
  },
}

export const FOCUS_VALUES = Object.keys(FOCUSES)

const FITTING_PAIRS = [
  ['hiring', 'job_seeking'],
  ['mentoring', 'learning'],
  ['mentoring', 'job_seeking'],
  ['mentoring', 'fundraising'],
  ['partnerships', 'partnerships'],
  ['partnerships', 'fundraising'],
]

const fittingFocusesByFocus = new Map(FOCUS_VALUES.map((focus) => [focus, new Set()]))
for (const [first, second] of FITTING_PAIRS) {
  fittingFocusesByFocus.get(first).add(second)
  fittingFocusesByFocus.get(second).add(first)
}

export function getFittingFocuses(focus) {
  return [...fittingFocusesByFocus.get(focus)]
}

/** True unless both members list languages and the lists are disjoint. */
export function canShareLanguage(first, second) {
  if (first.languages.length === 0 || second.languages.length === 0) return true
  return first.languages.some((language) => second.languages.includes(language))
}

/** `first` and `second` are `{focus, languages}`; `focus` may be null. */
export function isGoodFit(first, second) {
  if (!first.focus) return false
  return fittingFocusesByFocus.get(first.focus).has(second.focus) && canShareLanguage(first, second)
}
