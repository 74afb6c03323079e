import { statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { ENGINE_NAMES, type EngineName } from './engines';

const USAGE_EXIT_CODE = 2;

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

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

export function parseAnalyzeArguments(args: string[]): {
  engineName: EngineName;
  directory: string;
} {
  const { values, positionals } = parseArgs({
    args,
    options: { engine: { type: 'string' } },
    allowPositionals: true,
  });
  const engineName = ENGINE_NAMES.find((name) => name === values.engine);
  if (!engineName) {
    throw new Error(
      `--engine must be ${ENGINE_NAMES.join(' or ')}, received ${values.engine ?? 'no value'}`,
    );
  }
  return { engineName, directory: parseDirectoryArgument(positionals) };
}

/** If `parseArguments` throws, prints its message and `usage` to stderr and exits with code 2. */
export function readCommandLine<Options>(
  usage: string,
  parseArguments: (args: string[]) => Options,
): Options {
  try {
    return parseArguments(process.argv.slice(2));
  } catch (error) {
    console.error(`${getErrorMessage(error)}\nUsage: ${usage}`);
    process.exit(USAGE_EXIT_CODE);
  }
}
