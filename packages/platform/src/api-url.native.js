import Constants from 'expo-constants'

/** The `API_URL` that app.config.js validated at build time. */
export function getApiUrl() {
  const { apiUrl } = Constants.expoConfig.extra
  if (!apiUrl) throw new Error('API_URL was not set when this app was built')
  return apiUrl
}
