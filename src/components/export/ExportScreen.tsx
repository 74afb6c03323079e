import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { LockedFeature } from '@/components/pro/LockedFeature';
import { Button, EmptyState, Screen } from '@/components/ui';
import { useExportRun } from '@/hooks/export/useExportRun';
import { useIsPro } from '@/hooks/pro/useIsPro';
import { useProjectPhotos, useProjectState } from '@/hooks/useProjectStore';
import { useTranslation } from '@/i18n';
import type { ExportFormat } from '@/services/export/exportJob';

import { ExportProgressView } from './ExportProgressView';
import { ExportResultView } from './ExportResultView';
import { ExportSetupView } from './ExportSetupView';
import { ExportTopBar } from './ExportTopBar';

function NothingKept(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const projectId = useProjectState((state) => state.project.id);
  return (
    <EmptyState icon="heart" title={t('export.empty.title')} message={t('export.empty.message')}>
      <Button
        label={t('export.empty.action')}
        onPress={() => router.dismissTo(`/projects/${projectId}`)}
      />
    </EmptyState>
  );
}

function ExportFlow({ photoIds }: { photoIds: readonly string[] }): ReactNode {
  const [format, setFormat] = useState<ExportFormat>('album');
  const { state, startExport, cancelExport, resetExport } = useExportRun(format);

  function selectFormat(nextFormat: ExportFormat): void {
    setFormat(nextFormat);
    resetExport();
  }

  if (state.status === 'running') {
    return (
      <ExportProgressView
        photoIds={photoIds}
        format={format}
        progress={state.progress}
        remainingMs={state.remainingMs}
        onCancel={cancelExport}
      />
    );
  }
  if (state.status === 'done') {
    return <ExportResultView result={state.result} onBack={resetExport} />;
  }
  return (
    <ExportSetupView
      photoIds={photoIds}
      format={format}
      error={state.status === 'failed' ? state.error : null}
      onFormatChange={selectFormat}
      onStart={startExport}
    />
  );
}

export function ExportScreen(): ReactNode {
  const isPro = useIsPro();
  const keptPhotos = useProjectPhotos().filter(({ decision }) => decision === 'keep');
  if (isPro && keptPhotos.length > 0) {
    return <ExportFlow photoIds={keptPhotos.map(({ id }) => id)} />;
  }
  return (
    <Screen header={<ExportTopBar />}>
      {isPro ? <NothingKept /> : <LockedFeature feature="export" />}
    </Screen>
  );
}
