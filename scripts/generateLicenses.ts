// Writes the license of each package in the release bundles, and of each direct dependency, which
// covers the packages that have only native code.
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../dev/paths';
import { readBundle } from './nativeChecks/bundle';
import { exportBundles } from './nativeChecks/expoCli';

interface PackageManifest {
  name: string;
  private?: boolean;
  license?: string;
  dependencies?: Record<string, string>;
}

interface PackageLicense {
  name: string;
  license: string;
  text: string;
}

const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'assets/licenses.json');
const APACHE_LICENSE_PATH = path.join(import.meta.dirname, 'licenseTexts/Apache-2.0.txt');
const PACKAGE_DIRECTORY_PATTERN = /node_modules\/(.+\/node_modules\/)?(@[^/]+\/)?[^/]+/;
const LICENSE_FILENAME_PATTERN = /^(licen[cs]e|notice)/i;

async function readManifest(directory: string): Promise<PackageManifest> {
  return JSON.parse(await readFile(path.join(directory, 'package.json'), 'utf8'));
}

async function listBundledSourcePaths(): Promise<string[]> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'shortroll-licenses-'));
  try {
    await exportBundles(outputDirectory);
    const iosBundle = await readBundle(outputDirectory, 'ios');
    const androidBundle = await readBundle(outputDirectory, 'android');
    return [...iosBundle.sourcePaths, ...androidBundle.sourcePaths];
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

async function listPackageDirectories(): Promise<string[]> {
  const { dependencies = {} } = await readManifest(ROOT_DIRECTORY);
  const sourcePaths = await listBundledSourcePaths();
  const relativeDirectories = new Set([
    ...sourcePaths.flatMap((sourcePath) => PACKAGE_DIRECTORY_PATTERN.exec(sourcePath)?.[0] ?? []),
    ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
  ]);
  return [...relativeDirectories].map((directory) => path.join(ROOT_DIRECTORY, directory));
}

/** Removes the hard line breaks inside each paragraph, so that it wraps to a phone's width. */
function unwrapParagraphs(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

/** For a package without a license file, such as the face model's. Apache-2.0 requires a copy. */
async function readFallbackText(license: string): Promise<string> {
  return license === 'Apache-2.0'
    ? unwrapParagraphs(await readFile(APACHE_LICENSE_PATH, 'utf8'))
    : `https://spdx.org/licenses/${license}.html`;
}

async function readLicense(
  directory: string,
  { name, license }: PackageManifest,
): Promise<PackageLicense> {
  if (!license) {
    throw new Error(`package.json of ${name} has no license field`);
  }
  const filenames = (await readdir(directory)).filter((filename) =>
    LICENSE_FILENAME_PATTERN.test(filename),
  );
  const texts = await Promise.all(
    filenames.map((filename) => readFile(path.join(directory, filename), 'utf8')),
  );
  const text = unwrapParagraphs(texts.join('\n\n')) || (await readFallbackText(license));
  return { name, license, text };
}

console.log('Exporting the release bundles, which takes minutes with a cold cache...');
const licensesByName = new Map<string, PackageLicense>();
for (const directory of await listPackageDirectories()) {
  const manifest = await readManifest(directory);
  if (!manifest.private) {
    licensesByName.set(manifest.name, await readLicense(directory, manifest));
  }
}
const licenses = [...licensesByName.values()].sort((left, right) =>
  left.name.localeCompare(right.name, 'en'),
);
await writeFile(OUTPUT_PATH, `${JSON.stringify(licenses, null, 2)}\n`);
console.log(`Wrote ${licenses.length} licenses to ${OUTPUT_PATH}`);
