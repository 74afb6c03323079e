// Checks the release bundles and the generated native projects. Needs no network or platform SDK.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findAndroidViolations, readAndroidProject } from './nativeChecks/androidProject';
import { findBundleViolations, readBundle } from './nativeChecks/bundle';
import {
  API_HOST,
  CAN_COMPILE_BYTECODE,
  exportBundles,
  listAndroidLibraryDirectories,
  prebuildProjects,
} from './nativeChecks/expoCli';
import { findIosViolations, readIosProject } from './nativeChecks/iosProject';

function printResult(subject: string, violations: string[]): void {
  console.log(`${violations.length === 0 ? 'ok  ' : 'FAIL'}  ${subject}`);
  for (const violation of violations) {
    console.log(`      ${violation}`);
    process.exitCode = 1;
  }
}

async function checkProjects(outputDirectory: string): Promise<void> {
  await prebuildProjects(outputDirectory);
  const iosProject = await readIosProject(outputDirectory);
  printResult('ios project', findIosViolations(iosProject, API_HOST));
  const libraryDirectories = await listAndroidLibraryDirectories();
  const androidProject = await readAndroidProject(outputDirectory, libraryDirectories);
  printResult('android project', findAndroidViolations(androidProject, API_HOST));
}

async function checkBundles(outputDirectory: string): Promise<void> {
  console.log('Exporting the release bundles, which takes minutes with a cold cache...');
  await exportBundles(outputDirectory);
  const format = CAN_COMPILE_BYTECODE ? 'Hermes bytecode' : 'JavaScript';
  for (const platform of ['ios', 'android'] as const) {
    const bundle = await readBundle(outputDirectory, platform);
    const megabytes = (bundle.byteLength / 1e6).toFixed(1);
    printResult(`${platform} bundle (${megabytes} MB of ${format})`, findBundleViolations(bundle));
  }
}

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'shortroll-native-'));
try {
  await checkProjects(path.join(temporaryDirectory, 'projects'));
  await checkBundles(path.join(temporaryDirectory, 'bundles'));
} finally {
  await rm(temporaryDirectory, { recursive: true });
}
