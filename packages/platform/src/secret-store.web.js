// A browser has no keychain. The server's content security policy admits only first-party scripts.
export const secretStore = window.localStorage
