export function describeError(error: unknown): string {
  // A refused connection to a host with several addresses has no message of its own.
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
  return cause instanceof Error ? cause.message : String(cause);
}
