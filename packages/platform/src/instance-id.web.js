const STORAGE_KEY = 'demitasse.instance'

/** Identifies this tab across reloads. */
export function getInstanceId() {
  const instanceId = sessionStorage.getItem(STORAGE_KEY) ?? crypto.randomUUID()
  sessionStorage.setItem(STORAGE_KEY, instanceId)
  return instanceId
}
