// Size and count limits shared by forms and the server. Text lengths count grapheme clusters.
export const LIMITS = {
  minimumAge: 18,
  initialCredits: 10,
  signInCodeLength: 6,
  signInCodeAttempts: 5,
  emailLength: 254,

  displayNameLength: 60,
  roleLength: 80,
  companyLength: 80,
  introLength: 280,
  interestCount: 10,
  interestLength: 30,
  languageCount: 5,
  linkCount: 3,
  // Counts the percent-encoded URL, where a non-Latin letter takes six to nine characters.
  linkLength: 1000,
  photoBytes: 5 * 1024 * 1024,
  photoPixels: 512,

  messageLength: 2000,
  searchQueryLength: 100,
  reportLength: 2000,
  ticketSubjectLength: 120,
  ticketBodyLength: 4000,

  chapterNameLength: 60,
  chapterDescriptionLength: 280,
  eventTitleLength: 80,
  eventRounds: 10,
  eventAttendees: 200,

  alertsPerSearch: 3,
  busyHoursDays: 14,
  busyHoursMinimumSearches: 30,
  busyHoursMinimumMembers: 5,

  pageSize: 30,
  badgeCount: 99,
  requestBodyBytes: 256 * 1024,
  socketMessageBytes: 256 * 1024,
}
