// Development addresses. They have their own variables because PORT belongs to `npm start`.
export const API_PORT = Number(process.env.DEV_API_PORT ?? 3000)
export const WEB_PORT = Number(process.env.DEV_WEB_PORT ?? 8081)
export const INBOX_PORT = Number(process.env.DEV_INBOX_PORT ?? 8025)

export const API_URL = `http://localhost:${API_PORT}`
export const WEB_URL = `http://localhost:${WEB_PORT}`
export const INBOX_URL = `http://localhost:${INBOX_PORT}`
