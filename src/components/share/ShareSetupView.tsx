import { DEFAULT_EXPIRY_DAYS, PREVIEW_LONG_EDGE } from '@shortroll/contract';
import { useState, type ReactNode } from 'react';

import { PhotoSample } from '@/components/photo/PhotoSample';
import { Notice, RadioRow, Row, RowGroup, Screen, SwitchRow, TopBar } from '@/components/ui';
import { useProjectPhotos, useProjectState } from '@/hooks/useProjectStore';
import { useTranslation } from '@/i18n';
import { filterPhotosByScope, PHOTO_SCOPES, type PhotoScope } from '@/services/sharing/photoScopes';

import { CreateLinkFooter } from './CreateLinkFooter';
import { ExpirySheet } from './ExpirySheet';
import { HostHintsRow } from './HostHintsRow';

interface ShareSetupViewProps {
  warning?: string;
  onBack?: () => void;
}

export function ShareSetupView({ warning, onBack }: ShareSetupViewProps): ReactNode {
  const { t, formatNumber } = useTranslation();
  const project = useProjectState((state) => state.project);
  const projectPhotos = useProjectPhotos();
  const [selectedScope, setSelectedScope] = useState<PhotoScope>('all');
  const [expiryDays, setExpiryDays] = useState(DEFAULT_EXPIRY_DAYS);
  const [showAi, setShowAi] = useState(false);
  const [isExpirySheetOpen, setIsExpirySheetOpen] = useState(false);
  const photoIds = filterPhotosByScope(projectPhotos, selectedScope).map((photo) => photo.id);

  return (
    <Screen
      isScrollable
      header={<TopBar title={t('share.title')} onBack={onBack} />}
      footer={
        <CreateLinkFooter projectId={project.id} options={{ photoIds, expiryDays, showAi }} />
      }
    >
      {warning !== undefined && <Notice tone="warning" message={warning} />}
      <PhotoSample photoIds={photoIds} />
      <RowGroup role="radiogroup" title={t('share.setup.photosTitle')}>
        {PHOTO_SCOPES.map((scope) => {
          const photoCount = filterPhotosByScope(projectPhotos, scope).length;
          return (
            <RadioRow
              key={scope}
              label={t(`share.setup.scopes.${scope}`)}
              value={formatNumber(photoCount)}
              isSelected={scope === selectedScope}
              isDisabled={photoCount === 0}
              onPress={() => setSelectedScope(scope)}
            />
          );
        })}
      </RowGroup>
      <RowGroup title={t('share.setup.optionsTitle')}>
        <Row
          icon="calendar-outline"
          label={t('share.setup.expiry')}
          value={t('common.duration.days', { count: expiryDays })}
          hasChevron
          onPress={() => setIsExpirySheetOpen(true)}
        />
        <HostHintsRow photoIds={photoIds} scope={selectedScope} />
        <SwitchRow
          icon="sparkles-outline"
          label={t('share.showAi')}
          isOn={showAi}
          onChange={setShowAi}
        />
        <Row
          icon="resize-outline"
          label={t('share.setup.previewSize')}
          value={t('share.setup.previewSizeValue', { size: String(PREVIEW_LONG_EDGE) })}
        />
      </RowGroup>
      <ExpirySheet
        isOpen={isExpirySheetOpen}
        initialDays={expiryDays}
        onSave={setExpiryDays}
        onClose={() => setIsExpirySheetOpen(false)}
      />
    </Screen>
  );
}
