import { ANALYSIS_LONG_EDGE, measurePhotoOnDevice, type FaceModel } from '@shortroll/analysis';
import { Mutex } from 'async-mutex';

import type { AnalysisOutcome, NotCheckedCause } from '@/database/photoAnalysisRepository';
import type { DeviceStatusStore } from '@/store/deviceStatusStore';

import type { CoreServices } from '../core/coreServices';
import { assertNotAborted } from '../hints/runTracker';
import { diagnoseAsset, type AssetProblem } from '../review/assetDiagnosis';

/** Rejects on abort, and when the cause is not the asset: no library access, or no face model. */
export type AnalyzeAsset = (assetId: string, signal: AbortSignal) => Promise<AnalysisOutcome>;

const ASSET_TIMEOUT_MS = 20_000;

const CAUSE_BY_PROBLEM: Record<Exclude<AssetProblem, 'noAccess'>, NotCheckedCause> = {
  missing: 'missing',
  notAllowed: 'not_allowed',
  inCloud: 'in_cloud',
  unreadable: 'unreadable',
};

/** Runs only in the foreground, because a suspended decode has not stalled. Returns its cancel function. */
function startForegroundTimeout(
  deviceStatus: DeviceStatusStore,
  onTimeout: () => void,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function restartTimer(): void {
    clearTimeout(timer);
    if (deviceStatus.getState().isForeground) {
      timer = setTimeout(onTimeout, ASSET_TIMEOUT_MS);
    }
  }
  const unsubscribe = deviceStatus.subscribe(restartTimer);
  restartTimer();
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

export function createAssetAnalyzer({ platform, deviceStatus }: CoreServices): AnalyzeAsset {
  const { photoLibrary, imageProcessor, modelRunner } = platform;
  // Runs of several projects take turns, so that one decoded image is in memory.
  const mutex = new Mutex();
  let loadedFaceModel: FaceModel | undefined;

  async function diagnoseFailure(assetId: string): Promise<AnalysisOutcome> {
    const problem = await diagnoseAsset(photoLibrary, assetId);
    if (problem === 'noAccess') {
      throw new Error(`Cannot read assetId ${assetId} without the photo library permission`);
    }
    return { notCheckedCause: CAUSE_BY_PROBLEM[problem] };
  }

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

  /** A native decode cannot be cancelled, so `measurement` goes on and releases its own image. */
  function waitForOutcome(
    measurement: Promise<AnalysisOutcome>,
    signal: AbortSignal,
  ): Promise<AnalysisOutcome> {
    return new Promise((resolve, reject) => {
      const cancelTimeout = startForegroundTimeout(deviceStatus, () => {
        stopWaiting();
        resolve({ notCheckedCause: 'timeout' });
      });
      function handleAbort(): void {
        stopWaiting();
        reject(new Error('The measurement was aborted'));
      }
      function stopWaiting(): void {
        cancelTimeout();
        signal.removeEventListener('abort', handleAbort);
      }
      signal.addEventListener('abort', handleAbort);
      measurement.finally(stopWaiting).then(resolve, reject);
    });
  }

  return (assetId, signal) =>
    mutex.runExclusive(async () => {
      loadedFaceModel ??= await modelRunner.loadFaceModel();
      assertNotAborted(signal);
      const measurement = measureAsset(assetId, loadedFaceModel).catch(() =>
        diagnoseFailure(assetId),
      );
      return waitForOutcome(measurement, signal);
    });
}
