/**
 * Calendar age in whole years. Both parameters are `YYYY-MM-DD`.
 * A 29 February birthday falls on 1 March in common years.
 */
export function calculateAge(birthDate, today) {
  const yearDifference = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4))
  const isBeforeBirthday = today.slice(5) < birthDate.slice(5)
  return isBeforeBirthday ? yearDifference - 1 : yearDifference
}
