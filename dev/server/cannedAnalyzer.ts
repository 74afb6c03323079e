import { createHash } from 'node:crypto';

import type { PhotoAnalyzer } from '@shortroll/server/ai/photoAnalyzer';

/** Reports two sharp, smiling faces in every photo. Only identical files get similar hashes. */
export function createCannedAnalyzer(): PhotoAnalyzer {
  return {
    measurePhoto: async (jpeg) => ({
      source: 'cloud',
      blurScore: 0.1,
      perceptualHash: createHash('sha256').update(jpeg).digest('hex').slice(0, 16),
      faceCount: 2,
      closedEyeFaceCount: 0,
      smilingFaceCount: 2,
      faceBlurScore: 0.1,
      exposure: 'normal',
    }),
    close: async () => {},
  };
}
