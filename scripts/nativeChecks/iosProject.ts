import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import { LANGUAGES } from '@shortroll/contract';

import { compareValues } from './compareValues';

export interface IosProject {
  infoPlist: {
    NSAppTransportSecurity?: { NSAllowsArbitraryLoads?: boolean };
    [key: string]: unknown;
  };
  entitlements: { 'com.apple.developer.associated-domains'?: string[] };
  privacyManifest: {
    NSPrivacyTracking?: boolean;
    NSPrivacyAccessedAPITypes: { NSPrivacyAccessedAPIType: string }[];
    NSPrivacyCollectedDataTypes: unknown[];
  };
  /** The languages whose InfoPlist.strings translates the photo permission prompt. */
  promptLanguages: string[];
}

// Node's `import` does not unwrap the default export of this CommonJS module.
const plist = (createRequire(import.meta.url)('@expo/plist') as typeof import('@expo/plist'))
  .default;

const PHOTO_USAGE_KEY = 'NSPhotoLibraryUsageDescription';

/** A build phase of expo-dev-launcher removes the usage description with this text from releases. */
const DEV_LAUNCHER_MARKER = 'Expo Dev Launcher';

const ACCESSED_API_TYPES = [
  'NSPrivacyAccessedAPICategoryDiskSpace',
  'NSPrivacyAccessedAPICategoryFileTimestamp',
  'NSPrivacyAccessedAPICategorySystemBootTime',
  'NSPrivacyAccessedAPICategoryUserDefaults',
];

export async function readIosProject(projectDirectory: string): Promise<IosProject> {
  function readAppFile(relativePath: string): Promise<string> {
    return readFile(path.join(projectDirectory, 'ios/Shortroll', relativePath), 'utf8');
  }

  const promptLanguages: string[] = [];
  for (const language of LANGUAGES) {
    const strings = await readAppFile(`Supporting/${language}.lproj/InfoPlist.strings`);
    if (strings.includes(PHOTO_USAGE_KEY)) {
      promptLanguages.push(language);
    }
  }
  return {
    infoPlist: plist.parse(await readAppFile('Info.plist')),
    entitlements: plist.parse(await readAppFile('Shortroll.entitlements')),
    privacyManifest: plist.parse(await readAppFile('PrivacyInfo.xcprivacy')),
    promptLanguages,
  };
}

function listReleaseUsageKeys(infoPlist: IosProject['infoPlist']): string[] {
  return Object.keys(infoPlist)
    .filter((key) => key.endsWith('UsageDescription'))
    .filter((key) => !String(infoPlist[key]).includes(DEV_LAUNCHER_MARKER));
}

function findPrivacyViolations(manifest: IosProject['privacyManifest']): string[] {
  const apiTypes = manifest.NSPrivacyAccessedAPITypes.map((api) => api.NSPrivacyAccessedAPIType);
  const hasDataTypes = manifest.NSPrivacyCollectedDataTypes.length > 0;
  return [
    ...compareValues('NSPrivacyTracking', manifest.NSPrivacyTracking, false),
    ...compareValues('NSPrivacyAccessedAPITypes', apiTypes.toSorted(), ACCESSED_API_TYPES),
    ...(hasDataTypes ? [] : ['NSPrivacyCollectedDataTypes must not be empty']),
  ];
}

export function findIosViolations(project: IosProject, apiHost: string): string[] {
  const { infoPlist, entitlements, privacyManifest, promptLanguages } = project;
  const associatedDomains = entitlements['com.apple.developer.associated-domains'];
  const allowsArbitraryLoads = infoPlist.NSAppTransportSecurity?.NSAllowsArbitraryLoads ?? false;
  return [
    ...compareValues('Usage descriptions', listReleaseUsageKeys(infoPlist), [PHOTO_USAGE_KEY]),
    ...compareValues('Permission prompt languages', promptLanguages, LANGUAGES),
    ...compareValues('Associated domains', associatedDomains, [`applinks:${apiHost}`]),
    ...compareValues('NSAllowsArbitraryLoads', allowsArbitraryLoads, false),
    ...findPrivacyViolations(privacyManifest),
  ];
}
