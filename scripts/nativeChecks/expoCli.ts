import { execFile } from 'node:child_process';
import { cp, symlink } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { ROOT_DIRECTORY } from '../../dev/paths';

/** A reserved example host. Nothing connects to it. */
export const API_HOST = 'shortroll.example.com';

/** hermesc has no build for Linux on Arm. */
export const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'assets', 'locales'];

interface ExpoModuleList {
  modules: { projects?: { sourceDir: string }[] }[];
}

interface ReactNativeModuleList {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

export async function runTool(name: string, toolArguments: string[]): Promise<string> {
  const executablePath = path.join(ROOT_DIRECTORY, 'node_modules/.bin', name);
  const { stdout } = await promisify(execFile)(executablePath, toolArguments, {
    cwd: ROOT_DIRECTORY,
    env: {
      ...process.env,
      API_URL: `https://${API_HOST}`,
      PRIVACY_POLICY_URL: `https://${API_HOST}/privacy`,
      SUPPORT_EMAIL: `support@${API_HOST}`,
      CI: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
    },
  });
  return stdout;
}

export async function exportBundles(outputDirectory: string): Promise<void> {
  await runTool('expo', [
    'export',
    '--platform=ios',
    '--platform=android',
    `--output-dir=${outputDirectory}`,
    '--source-maps',
    ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
  ]);
}

/** Works on a copy, because prebuild rewrites package.json and replaces `ios/` and `android/`. */
export async function prebuildProjects(outputDirectory: string): Promise<void> {
  for (const name of PREBUILD_INPUTS) {
    await cp(path.join(ROOT_DIRECTORY, name), path.join(outputDirectory, name), {
      recursive: true,
    });
  }
  await symlink(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );
  await runTool('expo', ['prebuild', outputDirectory, '--no-install']);
}

async function queryAutolinking<Result>(command: string): Promise<Result> {
  const json = await runTool('expo-modules-autolinking', [command, '--platform=android', '--json']);
  return JSON.parse(json) as Result;
}

/** Returns the Gradle project of each library that autolinking adds to the app. */
export async function listAndroidLibraryDirectories(): Promise<string[]> {
  const { modules } = await queryAutolinking<ExpoModuleList>('resolve');
  const { dependencies } = await queryAutolinking<ReactNativeModuleList>('react-native-config');
  return [
    ...modules.flatMap(({ projects = [] }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
}
