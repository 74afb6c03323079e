import { createFakePlatform } from '@test/fakes/fakePlatform';
import { createTestProject } from '@test/support/testProject';

import { createServices } from '@/services/createServices';
import { listPhotos } from '@/store/projectStore';

/** The fake image processor decodes every asset as a flat image, which measures as blurry. */
export async function createDeviceFixture(photoCount = 2) {
  const platform = createFakePlatform();
  const { decodeAsset } = platform.imageProcessor;
  const decodedAssetIds: string[] = [];
  const releasedAssetIds: string[] = [];
  const decodeInterceptors = new Map<string, () => Promise<void>>();
  platform.imageProcessor.decodeAsset = async (assetId, maxLongEdge) => {
    decodedAssetIds.push(assetId);
    await decodeInterceptors.get(assetId)?.();
    const image = await decodeAsset(assetId, maxLongEdge);
    return { ...image, release: () => void releasedAssetIds.push(assetId) };
  };
  const services = await createServices(platform);
  const project = await createTestProject(services, { photoCount });

  return {
    ...services,
    ...project,
    platform,
    decodedAssetIds,
    releasedAssetIds,
    decodeInterceptors,
    runAnalysis: () => services.deviceAnalysis.runAnalysis(project.projectId),
    getRunState: () => services.deviceAnalysis.store.getState()[project.projectId],
    listStorePhotos: () => listPhotos(project.store.getState()),

    /** Stalls the next decode of `assetId`. Resolves, when it starts, to the function that ends the stall. */
    stallDecode: (assetId: string) =>
      new Promise<() => void>((resolve) =>
        decodeInterceptors.set(assetId, () => {
          decodeInterceptors.delete(assetId);
          return new Promise((endStall) => resolve(endStall));
        }),
      ),

    async restartApp() {
      const { deviceAnalysis } = await createServices(platform);
      deviceAnalysis.startBackgroundWork();
      return { getRunState: () => deviceAnalysis.store.getState()[project.projectId] };
    },
  };
}
