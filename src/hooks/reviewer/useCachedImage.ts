import { useCallback, useEffect, useMemo, useState } from 'react';

import type { ImageKey, ImagePriority } from '@/services/joinedReviews/previewCache';
import { computeRetryDelayMs } from '@/services/sync/retryPolicy';

import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';

export interface CachedImage {
  uri: string | undefined;
  hasFailed: boolean;
  retryLoad: () => void;
  /** Deletes a file that cannot be displayed, so that the retry downloads it again. */
  reportDecodeError: () => void;
}

interface LoadResult {
  /** A recycled view ignores the result of its previous key. */
  key: ImageKey;
  uri?: string;
}

/** Retries a failed image with backoff, and at once when the connection returns. */
export function useCachedImage(
  { shareId, photoId, size }: ImageKey,
  priority: ImagePriority,
): CachedImage {
  const { previewCache } = useServices().joinedReviews;
  const isOnline = useIsOnline();
  const key = useMemo(() => ({ shareId, photoId, size }), [shareId, photoId, size]);
  const [result, setResult] = useState<LoadResult | null>(null);
  const [retryCount, setRetryCount] = useState(0);
  const hasResult = result?.key === key;
  const hasFailed = hasResult && result.uri === undefined;

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    void previewCache
      .loadImage(key, { priority, signal })
      .catch(() => undefined)
      .then((uri) => {
        if (!signal.aborted) {
          setResult((current) =>
            current?.key === key && current.uri === uri ? current : { key, uri },
          );
        }
      });
    return () => controller.abort();
  }, [previewCache, key, priority, isOnline, retryCount]);

  useEffect(() => {
    if (hasFailed && isOnline) {
      const delayMs = computeRetryDelayMs(retryCount + 1, Math.random());
      const timer = setTimeout(() => setRetryCount(retryCount + 1), delayMs);
      return () => clearTimeout(timer);
    }
  }, [hasFailed, isOnline, retryCount]);

  const reportDecodeError = useCallback(() => {
    setResult({ key });
    // A file that stays on disk fails again, which repeats the deletion.
    previewCache.deleteImage(key).catch(() => undefined);
  }, [previewCache, key]);

  return {
    uri: hasResult ? result.uri : previewCache.findLoadedUri(key),
    hasFailed,
    retryLoad() {
      setResult(null);
      setRetryCount(retryCount + 1);
    },
    reportDecodeError,
  };
}
