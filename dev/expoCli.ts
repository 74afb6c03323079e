import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { createRequire } from 'node:module';

import { ROOT_DIRECTORY } from './paths';

interface ExpoOptions {
  env?: Record<string, string>;
  stdio: StdioOptions;
}

/** The project uses none of Expo's hosted services, so the CLI never needs the internet. */
const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function spawnExpoCli(cliArguments: string[], { env, stdio }: ExpoOptions): ChildProcess {
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(process.execPath, [cliPath, ...cliArguments], {
    cwd: ROOT_DIRECTORY,
    env: { ...OFFLINE_ENVIRONMENT, ...process.env, ...env },
    stdio,
  });
}
