// Display formats for times, counts and profile lines.
import { FOCUSES, getFirstName, getFittingFocuses, LIMITS } from '@demitasse/core'
import moment from 'moment'

/** Formats `seconds` as m:ss, clamped at zero. */
export function formatClock(seconds) {
  const duration = moment.duration(Math.max(0, seconds), 'seconds')
  return `${Math.floor(duration.asMinutes())}:${String(duration.seconds()).padStart(2, '0')}`
}

export function formatTime(timestamp) {
  return moment(timestamp).format('HH:mm')
}

export function formatDateTime(timestamp) {
  return moment(timestamp).calendar({
    sameDay: '[Today] HH:mm',
    nextDay: '[Tomorrow] HH:mm',
    lastDay: '[Yesterday] HH:mm',
    nextWeek: 'ddd HH:mm',
    lastWeek: 'ddd D MMM, HH:mm',
    sameElse: 'D MMM YYYY, HH:mm',
  })
}

/** The shortest form that identifies a past time in a list. */
export function formatShortTime(timestamp) {
  return moment(timestamp).calendar({
    sameDay: 'HH:mm',
    lastDay: '[Yesterday]',
    lastWeek: 'ddd',
    sameElse: 'D MMM',
  })
}

export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`
}

export function formatBadgeCount(count) {
  return count > LIMITS.badgeCount ? `${LIMITS.badgeCount}+` : String(count)
}

export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ')
}

/** For example "mentoring or partnerships". */
export function formatFittingFocuses(focus) {
  const labels = getFittingFocuses(focus).map((value) => FOCUSES[value].label.toLowerCase())
  return labels.length > 1 ? `${labels.slice(0, -1).join(', ')} or ${labels.at(-1)}` : labels[0]
}

/** How a sentence refers to a member card. */
export function getShortName({ displayName, isDeleted }) {
  return isDeleted ? displayName : getFirstName(displayName)
}
