/** An error whose message tells the developer what to change. */
export class SetupError extends Error {}

/** Prints a SetupError as one line and exits. Rethrows any other error. */
export function exitOnSetupError(error) {
  if (!(error instanceof SetupError)) throw error
  console.error(error.message)
  process.exit(1)
}
