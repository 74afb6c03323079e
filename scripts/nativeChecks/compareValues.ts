import { isDeepStrictEqual } from 'node:util';

/** Returns one violation when the values differ, and none when they are equal. */
export function compareValues(name: string, actual: unknown, expected: unknown): string[] {
  if (isDeepStrictEqual(actual, expected)) {
    return [];
  }
  return [`${name} must be ${JSON.stringify(expected)}, found ${JSON.stringify(actual)}`];
}
