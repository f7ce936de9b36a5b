// The row that limits each member to one search or call and names the client that owns it.
export * from './claim-activity.js'
export * from './finish-with-outcomes.js'
export * from './store.js'
