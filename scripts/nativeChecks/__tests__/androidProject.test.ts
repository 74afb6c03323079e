import type { AndroidManifest } from 'expo/config-plugins';
import { expect, it } from 'vitest';

import { findAndroidViolations, mergePermissions, type AndroidProject } from '../androidProject';

const CAMERA = 'android.permission.CAMERA';

function createManifest(...permissionAttributes: Record<string, string>[]) {
  const permissions = permissionAttributes.map((attributes) => ({ $: attributes }));
  return { manifest: { 'uses-permission': permissions } } as AndroidManifest;
}

function findViolations(project: Partial<AndroidProject>) {
  const emptyProject = { permissions: [], verifiedLinks: [], applicationAttributes: {} };
  return findAndroidViolations({ ...emptyProject, ...project }, 'api.example.com');
}

it('merges a permission that only a library declares', () => {
  const libraryManifest = createManifest({ 'android:name': CAMERA });

  expect(mergePermissions([createManifest(), libraryManifest])).toEqual([CAMERA]);
});

it("omits a library's permission that the app removes", () => {
  const appManifest = createManifest({ 'android:name': CAMERA, 'tools:node': 'remove' });
  const libraryManifest = createManifest({ 'android:name': CAMERA });

  expect(mergePermissions([appManifest, libraryManifest])).toEqual([]);
});

it('reports an unexpected permission', () => {
  expect(findViolations({ permissions: [CAMERA] })).toContain(
    'android.permission.CAMERA must not be requested',
  );
});

it('reports cleartext traffic', () => {
  const applicationAttributes = { 'android:usesCleartextTraffic': 'true' };

  expect(findViolations({ applicationAttributes })).toContain(
    'usesCleartextTraffic must be "false", found "true"',
  );
});
