import { statSync } from 'node:fs';
import { resolve } from 'node:path';

import { describeError } from '../dev/describeError';

const USAGE_EXIT_CODE = 2;

/** npm changes to the package root, so a relative path resolves from where npm was started. */
export function parseDirectoryArgument(positionals: readonly string[]): string {
  const [path] = positionals;
  if (path === undefined || positionals.length > 1) {
    throw new Error(`Expected 1 directory argument, received ${positionals.length}`);
  }
  const directory = resolve(process.env.INIT_CWD ?? '.', path);
  if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`${directory} is not a directory`);
  }
  return directory;
}

/** If `parseArguments` throws, prints its message and `usage` to stderr and exits with code 2. */
export function readCommandLine<Options>(
  usage: string,
  parseArguments: (args: string[]) => Options,
): Options {
  try {
    return parseArguments(process.argv.slice(2));
  } catch (error) {
    console.error(`${describeError(error)}\nUsage: ${usage}`);
    process.exit(USAGE_EXIT_CODE);
  }
}
