/** A session has one app instance on a phone, so a restarted app resumes its own activity. */
export function getInstanceId() {
  return 'app'
}
