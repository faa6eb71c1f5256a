/** Prints the message of `error` and of each of its causes, then ends the process. */
export function exitWithError(error: unknown): never {
  for (let cause = error; cause instanceof Error; cause = cause.cause) {
    // A refused connection to a name with several addresses has only the messages of its attempts.
    console.error(cause instanceof AggregateError ? cause.errors.join('\n') : cause.message);
  }
  process.exit(1);
}
