import { expect, it } from 'vitest';

import { findBundleViolations, type Bundle } from '../bundle';

function createTestBundle(...extraSourcePaths: string[]): Bundle {
  return {
    byteLength: 1,
    sourcePaths: ['/src/platform/native/createNativePlatform.ts', ...extraSourcePaths],
    assetExtensions: ['png', 'tflite'],
  };
}

it("accepts a library's own dev directory", () => {
  expect(findBundleViolations(createTestBundle('/node_modules/library/dev/index.js'))).toEqual([]);
});

it.each([
  '/dev/fakes/fakeBilling.ts',
  '/node_modules/react-dom/index.js',
  '/node_modules/react-native-web/dist/index.js',
])('reports %s', (sourcePath) => {
  expect(findBundleViolations(createTestBundle(sourcePath))).toEqual([
    `${sourcePath} must not be bundled`,
  ]);
});

it('reports a source map without the native platform', () => {
  expect(findBundleViolations({ ...createTestBundle(), sourcePaths: [] })).toEqual([
    '/src/platform/native/createNativePlatform.ts must be bundled',
  ]);
});

it('reports a missing face model', () => {
  expect(findBundleViolations({ ...createTestBundle(), assetExtensions: ['png'] })).toEqual([
    'The number of .tflite assets must be 1, found 0',
  ]);
});
