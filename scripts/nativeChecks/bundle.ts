import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { compareValues } from './compareValues';

export interface Bundle {
  byteLength: number;
  /** Relative to the repository root, with a leading slash. */
  sourcePaths: string[];
  assetExtensions: string[];
}

type BundlePlatform = 'ios' | 'android';

interface ExportMetadata {
  fileMetadata: Record<BundlePlatform, { bundle: string; assets: { ext: string }[] }>;
}

const FORBIDDEN_SOURCE = /^\/(dev|test|server)\/|\/node_modules\/(react-dom|react-native-web)\//;

/** Its presence also proves that source paths have the form that `FORBIDDEN_SOURCE` assumes. */
const REQUIRED_SOURCE = '/src/platform/native/createNativePlatform.ts';

async function readJson<Content>(filePath: string): Promise<Content> {
  return JSON.parse(await readFile(filePath, 'utf8')) as Content;
}

export async function readBundle(
  exportDirectory: string,
  platform: BundlePlatform,
): Promise<Bundle> {
  const metadata = await readJson<ExportMetadata>(path.join(exportDirectory, 'metadata.json'));
  const { bundle, assets } = metadata.fileMetadata[platform];
  const bundlePath = path.join(exportDirectory, bundle);
  const sourceMap = await readJson<{ sources: string[] }>(`${bundlePath}.map`);
  return {
    byteLength: (await stat(bundlePath)).size,
    sourcePaths: sourceMap.sources,
    assetExtensions: assets.map(({ ext }) => ext),
  };
}

export function findBundleViolations({ sourcePaths, assetExtensions }: Bundle): string[] {
  const forbiddenPaths = sourcePaths.filter((sourcePath) => FORBIDDEN_SOURCE.test(sourcePath));
  const modelCount = assetExtensions.filter((extension) => extension === 'tflite').length;
  return [
    ...forbiddenPaths.map((sourcePath) => `${sourcePath} must not be bundled`),
    ...(sourcePaths.includes(REQUIRED_SOURCE) ? [] : [`${REQUIRED_SOURCE} must be bundled`]),
    ...compareValues('The number of .tflite assets', modelCount, 1),
  ];
}
