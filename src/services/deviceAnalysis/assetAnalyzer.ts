import { ANALYSIS_LONG_EDGE, measurePhotoOnDevice, type FaceModel } from '@shortroll/analysis';
import { Mutex } from 'async-mutex';

import type { AnalysisOutcome } from '@/database/photoAnalysisRepository';
import type { DeviceStatusStore } from '@/store/deviceStatusStore';

import type { CoreServices } from '../core/coreServices';
import { CAUSE_BY_ASSET_PROBLEM } from '../hints/notCheckedCauses';
import { diagnoseAsset } from '../review/assetDiagnosis';
import { rejectOnAbort } from '../tasks/abortSignals';

/** Rejects on abort, and when the cause is not the asset: no library access, or no face model. */
type AnalyzeAsset = (assetId: string, signal: AbortSignal) => Promise<AnalysisOutcome>;

const ASSET_TIMEOUT_MS = 20_000;

/** The timer runs only in the foreground, because a suspended decode has not stalled. */
function applyTimeout(
  measurement: Promise<AnalysisOutcome>,
  deviceStatus: DeviceStatusStore,
): Promise<AnalysisOutcome> {
  return new Promise((resolve, reject) => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function restartTimer(): void {
      clearTimeout(timer);
      if (deviceStatus.getState().isForeground) {
        timer = setTimeout(() => resolve({ notCheckedCause: 'timeout' }), ASSET_TIMEOUT_MS);
      }
    }

    const unsubscribe = deviceStatus.subscribe(restartTimer);
    restartTimer();
    void measurement.then(resolve, reject).finally(() => {
      unsubscribe();
      clearTimeout(timer);
    });
  });
}

export function createAssetAnalyzer({ platform, deviceStatus }: CoreServices): AnalyzeAsset {
  const { photoLibrary, imageProcessor, modelRunner } = platform;
  // Serialises the runs of several projects, which bounds the decoded images in memory.
  const mutex = new Mutex();
  let loadedFaceModel: FaceModel | undefined;

  async function diagnoseFailure(assetId: string): Promise<AnalysisOutcome> {
    const problem = await diagnoseAsset(photoLibrary, assetId);
    if (problem === 'noAccess') {
      throw new Error(`Cannot read assetId ${assetId} without the photo library permission`);
    }
    return { notCheckedCause: CAUSE_BY_ASSET_PROBLEM[problem] };
  }

  /** A native decode cannot be cancelled, so this also releases an image that arrives too late. */
  async function measureAsset(assetId: string, faceModel: FaceModel): Promise<AnalysisOutcome> {
    // Decoding an iCloud original would download it.
    const availability = await photoLibrary.getAvailability(assetId);
    if (availability !== 'local') {
      throw new Error(`assetId ${assetId} must be local, received ${availability}`);
    }
    const image = await imageProcessor.decodeAsset(assetId, ANALYSIS_LONG_EDGE);
    try {
      return { measurements: await measurePhotoOnDevice(image, faceModel) };
    } finally {
      image.release();
    }
  }

  return (assetId, signal) =>
    mutex.runExclusive(async () => {
      loadedFaceModel ??= await modelRunner.loadFaceModel();
      const measurement = measureAsset(assetId, loadedFaceModel).catch(() =>
        diagnoseFailure(assetId),
      );
      return applyTimeout(rejectOnAbort(measurement, signal), deviceStatus);
    });
}
