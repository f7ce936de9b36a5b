export * from './database.js'
export * from './locks.js'
export * from './migrate.js'
export * from './pagination.js'
