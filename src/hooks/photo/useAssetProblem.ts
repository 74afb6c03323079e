import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { diagnoseAsset, type AssetProblem } from '@/services/review/assetDiagnosis';

interface AssetProblemControl {
  problem: AssetProblem | null;
  handleLoadError: () => Promise<void>;
  retryLoad: () => void;
}

/** Explains a failed image load, and retries when the library, network or app state changes. */
export function useAssetProblem(assetId: string): AssetProblemControl {
  const { platform, deviceStatus } = useServices();
  const { photoLibrary } = platform;
  // A list recycles this state for other assets, so a failure records its `assetId`.
  const [failure, setFailure] = useState<{ assetId: string; problem: AssetProblem } | null>(null);
  const problem = failure?.assetId === assetId ? failure.problem : null;
  const retryLoad = useCallback(() => setFailure(null), []);

  useEffect(() => {
    if (problem === null) {
      return;
    }
    const removeLibraryListener = photoLibrary.addChangeListener(retryLoad);
    const removeStatusListener = deviceStatus.subscribe(retryLoad);
    return () => {
      removeLibraryListener();
      removeStatusListener();
    };
  }, [problem, photoLibrary, deviceStatus, retryLoad]);

  async function handleLoadError(): Promise<void> {
    setFailure({ assetId, problem: await diagnoseAsset(photoLibrary, assetId) });
  }

  return { problem, handleLoadError, retryLoad };
}
