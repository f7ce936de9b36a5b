// What an entry point needs to build a server.
export { migrateDatabase } from './database/index.js'
export { WEB_CLIENT_DIRECTORY } from './http/index.js'
export { createLogger } from './logger.js'
export { RATE_LIMITS } from './rate-limits.js'
export { startServer } from './server.js'
