import { MAX_EXPIRY_DAYS, MIN_EXPIRY_DAYS } from '@shortroll/contract';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Dialog, Row, RowGroup, SwitchRow } from '@/components/ui';
import type { Share } from '@/database/shareRepository';
import { useShareAction } from '@/hooks/share/useShareAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';

import { ExpirySheet } from './ExpirySheet';
import { HostHintsRow } from './HostHintsRow';

interface ManageShareGroupProps {
  share: Share;
  photoIds: readonly string[];
}

function countRemainingDays(expiresAt: number, currentTime: number): number {
  const dayCount = differenceInCalendarDays(expiresAt, currentTime);
  return Math.min(Math.max(dayCount, MIN_EXPIRY_DAYS), MAX_EXPIRY_DAYS);
}

export function ManageShareGroup({ share, photoIds }: ManageShareGroupProps): ReactNode {
  const { t, formatDate } = useTranslation();
  const { sharing, getTime } = useServices();
  const router = useRouter();
  const isOnline = useIsOnline();
  const { projectId } = share;
  const [openOverlay, setOpenOverlay] = useState<'expiry' | 'rotation' | null>(null);
  const showAiChange = useShareAction((showAi: boolean) => sharing.setShowAi(projectId, showAi));
  const extension = useShareAction((days: number) => sharing.extendShare(projectId, days), {
    successMessage: t('share.manage.extended'),
  });
  const rotation = useShareAction(() => sharing.rotateInvitation(projectId), {
    successMessage: t('share.manage.rotated'),
  });

  function confirmRotation(): void {
    setOpenOverlay(null);
    void rotation.runAction();
  }

  return (
    <>
      <RowGroup title={t('share.manage.title')}>
        <Row
          icon="images-outline"
          label={t('share.addPhotos.title')}
          value={t('share.manage.sharedCount', { sharedCount: photoIds.length })}
          hasChevron
          isDisabled={!isOnline}
          onPress={() => router.navigate(`/projects/${projectId}/share/add-photos`)}
        />
        <HostHintsRow photoIds={photoIds} />
        <SwitchRow
          icon="sparkles-outline"
          label={t('share.showAi')}
          isOn={share.showAi}
          isDisabled={!isOnline}
          onChange={showAiChange.runAction}
        />
        <Row
          icon="calendar-outline"
          label={t('share.manage.closingDate')}
          value={formatDate(share.expiresAt)}
          hasChevron
          isDisabled={!isOnline}
          isLoading={extension.isPending}
          onPress={() => setOpenOverlay('expiry')}
        />
        <Row
          icon="refresh-outline"
          label={t('share.manage.rotate')}
          isDisabled={!isOnline}
          isLoading={rotation.isPending}
          onPress={() => setOpenOverlay('rotation')}
        />
      </RowGroup>
      <ExpirySheet
        isOpen={openOverlay === 'expiry'}
        initialDays={countRemainingDays(share.expiresAt, getTime())}
        onSave={extension.runAction}
        onClose={() => setOpenOverlay(null)}
      />
      <Dialog
        isOpen={openOverlay === 'rotation'}
        icon="refresh-outline"
        title={t('share.manage.rotateTitle')}
        message={t('share.manage.rotateMessage')}
        confirmLabel={t('share.manage.rotateConfirm')}
        onConfirm={confirmRotation}
        onCancel={() => setOpenOverlay(null)}
      />
    </>
  );
}
