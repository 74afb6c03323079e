import { parseArgs } from 'node:util';

import { parseDirectoryArgument } from '../commandLine';
import { ENGINE_NAMES, type EngineName } from './engines';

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
