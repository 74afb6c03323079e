import { useEffect, useRef, useState } from 'react';

import { useTranslation } from '@/i18n';
import type { ExportFormat, ExportProgress } from '@/services/export/exportJob';
import type { ExportResult } from '@/services/export/exportService';
import { createRemainingTimeEstimator } from '@/services/tasks/remainingTime';

import { useProjectStore } from '../useProjectStore';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

type ExportState =
  | { status: 'idle' }
  | { status: 'running'; progress: ExportProgress; remainingMs: number | null }
  | { status: 'failed'; error: unknown }
  | { status: 'done'; result: ExportResult };

interface ExportRun {
  state: ExportState;
  startExport(): Promise<void>;
  cancelExport(): void;
  resetExport(): void;
}

/** Unmounting cancels a running export. */
export function useExportRun(format: ExportFormat): ExportRun {
  const { exporter, platform, getTime } = useServices();
  const store = useProjectStore();
  const { t } = useTranslation();
  const showToast = useToast();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function runExport(signal: AbortSignal): Promise<ExportState> {
    const estimateRemainingTime = createRemainingTimeEstimator(getTime);
    function showProgress(progress: ExportProgress): void {
      const { phase, processedCount, totalCount } = progress;
      const remainingMs =
        phase === 'writing' ? estimateRemainingTime(totalCount - processedCount) : null;
      if (!signal.aborted) {
        setState({ status: 'running', progress, remainingMs });
      }
    }
    showProgress({
      phase: 'checking',
      processedCount: 0,
      totalCount: store.getState().filterCounts.kept,
    });
    return exporter.exportKeptPhotos(store, { format, signal, onProgress: showProgress }).then(
      (result) => ({ status: 'done', result }),
      (error: unknown) => ({ status: 'failed', error }),
    );
  }

  return {
    state,
    async startExport() {
      // A second press can arrive before the render that removes the button.
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      const finalState = await runExport(signal);
      if (!signal.aborted) {
        setState(finalState);
        platform.haptics.playEffect(finalState.status === 'done' ? 'success' : 'error');
      }
    },
    cancelExport() {
      controllerRef.current?.abort();
      setState({ status: 'idle' });
      showToast({ message: t(format === 'album' ? 'export.albumCancelled' : 'export.cancelled') });
    },
    resetExport: () => setState({ status: 'idle' }),
  };
}
