/** Null because this is already the installed app. */
export const openInInstalledApp = null
