import type { ReactNode } from 'react';

import { Row, RowGroup, type IconName } from '@/components/ui';
import type { NotCheckedCause } from '@/database/photoAnalysisRepository';
import { useTranslation } from '@/i18n';
import type { SourceCoverage } from '@/services/hints/analysisOverview';

const CAUSE_ICONS: Record<NotCheckedCause, IconName> = {
  missing: 'image-outline',
  not_allowed: 'lock-closed-outline',
  in_cloud: 'cloud-download-outline',
  unreadable: 'alert-circle-outline',
  timeout: 'hourglass-outline',
};

interface NotCheckedGroupProps {
  photos: SourceCoverage['notCheckedPhotos'];
  canRetry: boolean;
  onRetry: () => void;
}

export function NotCheckedGroup({ photos, canRetry, onRetry }: NotCheckedGroupProps): ReactNode {
  const { t, formatNumber } = useTranslation();
  if (photos.length === 0) {
    return null;
  }
  const causes = [...new Set(photos.map((photo) => photo.cause))];

  return (
    <RowGroup title={t('hints.notChecked.title', { count: photos.length })}>
      {causes.map((cause) => (
        <Row
          key={cause}
          icon={CAUSE_ICONS[cause]}
          label={t(`hints.notChecked.causes.${cause}`)}
          description={cause === 'in_cloud' ? t('hints.notChecked.cloudAdvice') : undefined}
          value={formatNumber(photos.filter((photo) => photo.cause === cause).length)}
        />
      ))}
      <Row
        icon="refresh"
        label={t('hints.notChecked.retry')}
        hasChevron
        isDisabled={!canRetry}
        onPress={onRetry}
      />
    </RowGroup>
  );
}
