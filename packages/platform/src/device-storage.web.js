/** Synchronous string storage for the offline cache and the outbox. */
export const deviceStorage = window.localStorage
