import type { ImageProcessor } from '@/platform';

import type { FakeFileStore } from './fakeFileStore';

const GRAY_JPEG = Buffer.from(
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAFA3PEY8MlBGQUZaVVBfeMiCeG5uePWvuZHI////////////////////////////////////////////////////wAALCAAGAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z',
  'base64',
);

/** Decodes every asset as a gray 4000×3000 image, and saves it as an 8×6 JPEG. */
export function createFakeImageProcessor(fileStore: FakeFileStore): ImageProcessor {
  return {
    decodeAsset: async () => ({
      width: 4000,
      height: 3000,
      saveJpeg: async (path) => void fileStore.files.set(path, GRAY_JPEG),
      readPixels: async ({ width, height }) => ({
        width,
        height,
        channelOrder: 'rgba',
        data: new Uint8Array(width * height * 4).fill(128),
      }),
      release() {},
    }),
  };
}
