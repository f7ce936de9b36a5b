export * from './connection-tracker.js'
export * from './http-app.js'
export * from './router.js'
export * from './static-files.js'
