import { existsSync } from 'node:fs';
import path from 'node:path';

import configPlugins, { type AndroidManifest } from 'expo/config-plugins';

import { compareValues } from './compareValues';

export interface AndroidProject {
  /** The app's and its libraries' permissions, without those that the app removes. */
  permissions: string[];
  /** `<scheme>://<host><pathPrefix>` of each intent filter with `autoVerify`. */
  verifiedLinks: string[];
  applicationAttributes: Record<string, string | undefined>;
}

const PHOTO_PERMISSIONS = [
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  'android.permission.ACCESS_MEDIA_LOCATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** Granted at installation, without a prompt. */
const INSTALL_TIME_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];

// Node cannot detect the named exports of this CommonJS module.
const { AndroidConfig, XML } = configPlugins;
const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

/** Follows Gradle's manifest merger: the union of all manifests, minus `tools:node="remove"`. */
export function mergePermissions(manifests: AndroidManifest[]): string[] {
  const declarations = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(declarations.map(({ $ }) => $['android:name']));
  for (const { $ } of declarations) {
    if ($['tools:node'] === 'remove') {
      names.delete($['android:name']);
    }
  }
  return [...names];
}

function listVerifiedLinks(manifest: AndroidManifest): string[] {
  return (getMainActivityOrThrow(manifest)['intent-filter'] ?? [])
    .filter((filter) => filter.$?.['android:autoVerify'] === 'true')
    .flatMap((filter) => filter.data ?? [])
    .map(({ $ }) => `${$['android:scheme']}://${$['android:host']}${$['android:pathPrefix']}`);
}

export async function readAndroidProject(
  projectDirectory: string,
  libraryDirectories: string[],
): Promise<AndroidProject> {
  const appManifest = await readAndroidManifestAsync(
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
  const libraryManifests = await Promise.all(
    libraryDirectories
      .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
      .filter((manifestPath) => existsSync(manifestPath))
      .map((manifestPath) => XML.readXMLAsync({ path: manifestPath }) as Promise<AndroidManifest>),
  );
  return {
    permissions: mergePermissions([appManifest, ...libraryManifests]),
    verifiedLinks: listVerifiedLinks(appManifest),
    applicationAttributes: getMainApplicationOrThrow(appManifest).$,
  };
}

function findPermissionViolations(permissions: string[]): string[] {
  const expectedNames = [...PHOTO_PERMISSIONS, ...INSTALL_TIME_PERMISSIONS];
  const unexpectedNames = permissions.filter((name) => !expectedNames.includes(name));
  const missingNames = expectedNames.filter((name) => !permissions.includes(name));
  return [
    ...unexpectedNames.map((name) => `${name} must not be requested`),
    ...missingNames.map((name) => `${name} must be requested`),
  ];
}

export function findAndroidViolations(project: AndroidProject, apiHost: string): string[] {
  const attributes = project.applicationAttributes;
  const usesCleartextTraffic = attributes['android:usesCleartextTraffic'] ?? 'false';
  return [
    ...findPermissionViolations(project.permissions),
    ...compareValues('App links', project.verifiedLinks, [`https://${apiHost}/r/`]),
    ...compareValues('usesCleartextTraffic', usesCleartextTraffic, 'false'),
    ...compareValues('allowBackup', attributes['android:allowBackup'], 'false'),
    // `allowBackup` does not cover a transfer between phones. These rules exclude files and tokens.
    ...compareValues(
      'dataExtractionRules',
      attributes['android:dataExtractionRules'],
      '@xml/secure_store_data_extraction_rules',
    ),
  ];
}
