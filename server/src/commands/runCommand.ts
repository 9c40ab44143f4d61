/** Joins the messages of `error` and its causes into one line. */
function describeError(error: unknown): string {
  if (!(error instanceof Error)) {
    return String(error);
  }
  // A connection refused on both IPv4 and IPv6 is an AggregateError with an empty message.
  const message =
    error instanceof AggregateError
      ? error.errors.map(describeError).join('; ')
      : error.message;
  return error.cause ? `${message}: ${describeError(error.cause)}` : message;
}

/** Runs an entry point. A failure prints one line (the stack with LOG_LEVEL=debug) and exits with 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(
      process.env.LOG_LEVEL === 'debug' ? error : describeError(error),
    );
    process.exit(1);
  }
}
