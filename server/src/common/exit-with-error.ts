/** Ends an entry point that failed to start. */
export function exitWithError(error: Error): never {
  // A refused connection to several addresses is an AggregateError without a message.
  const causes: Error[] =
    error instanceof AggregateError ? error.errors : [error];
  process.stderr.write(`${causes.map(cause => cause.message).join('\n')}\n`);
  process.exit(1);
}
