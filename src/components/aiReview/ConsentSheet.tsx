import { PREVIEW_LONG_EDGE } from '@shortroll/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoSample } from '@/components/photo/PhotoSample';
import { Button, IconCircle, Sheet, Text, type IconName } from '@/components/ui';
import type { CloudConsent } from '@/hooks/aiReview/useCloudConsent';
import { useIsCompactWindow } from '@/hooks/useIsCompactWindow';
import { useTranslation, type Translate } from '@/i18n';
import type { CloudPlan } from '@/services/cloudAnalysis/cloudPlan';
import { SPACING } from '@/theme';

import { describeRemainingQuota, QuotaNotice } from './QuotaNotice';

interface ConsentSheetProps {
  consent: CloudConsent;
  onSelectDevice: () => void;
}

function getSheetTitle(t: Translate, { photoIds, uploadPhotoIds }: CloudPlan): string {
  if (photoIds.length === 0) {
    return t('hints.quota.exceededTitle');
  }
  return uploadPhotoIds.length > 0
    ? t('hints.consent.uploadTitle', { count: uploadPhotoIds.length })
    : t('hints.consent.reuseTitle');
}

function ConsentTerm(props: { icon: IconName; title: string; message: string }): ReactNode {
  return (
    <View accessible style={styles.term}>
      <IconCircle icon={props.icon} size={40} />
      <View style={styles.termTexts}>
        <Text weight="semibold">{props.title}</Text>
        <Text variant="small" color="textSecondary">
          {props.message}
        </Text>
      </View>
    </View>
  );
}

function ConsentForm({ plan, onConfirm }: { plan: CloudPlan; onConfirm: () => void }): ReactNode {
  const { t } = useTranslation();
  const { photoIds, uploadPhotoIds, deferredCount, quota } = plan;
  const isCompactWindow = useIsCompactWindow();
  const uploadCount = uploadPhotoIds.length;
  const reusedCount = photoIds.length - uploadCount;

  return (
    <>
      {!isCompactWindow && <PhotoSample photoIds={photoIds} />}
      <ConsentTerm
        icon="contract-outline"
        title={t('hints.consent.sizeTitle')}
        message={t('hints.consent.sizeMessage', { longEdge: String(PREVIEW_LONG_EDGE) })}
      />
      {uploadCount > 0 && (
        <ConsentTerm
          icon="trash-outline"
          title={t('hints.consent.deletionTitle')}
          message={t('hints.consent.deletionMessage')}
        />
      )}
      {reusedCount > 0 && (
        <ConsentTerm
          icon="people-outline"
          title={t('hints.consent.reusedTitle', { count: reusedCount })}
          message={t('hints.consent.reusedMessage')}
        />
      )}
      {deferredCount > 0 && (
        <QuotaNotice title={t('hints.quota.deferred', { count: deferredCount })} quota={quota} />
      )}
      <View style={styles.actions}>
        <Button
          label={t(uploadCount > 0 ? 'hints.consent.upload' : 'hints.consent.start')}
          onPress={onConfirm}
        />
        {deferredCount === 0 && (
          <Text variant="caption" color="textSecondary" align="center">
            {describeRemainingQuota(t, quota)}
          </Text>
        )}
      </View>
    </>
  );
}

export function ConsentSheet({ consent, onSelectDevice }: ConsentSheetProps): ReactNode {
  const { t } = useTranslation();
  const { plan, isOpen, confirmConsent, dismissConsent } = consent;
  if (!plan) {
    return null;
  }

  function handleSelectDevice(): void {
    dismissConsent();
    onSelectDevice();
  }

  return (
    <Sheet isOpen={isOpen} title={getSheetTitle(t, plan)} onClose={dismissConsent}>
      {plan.photoIds.length > 0 ? (
        <ConsentForm plan={plan} onConfirm={confirmConsent} />
      ) : (
        <>
          <QuotaNotice quota={plan.quota} />
          <Text color="textSecondary">{t('hints.quota.alternative')}</Text>
          <Button label={t('hints.quota.useDevice')} onPress={handleSelectDevice} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  term: { flexDirection: 'row', gap: SPACING.md },
  termTexts: { flex: 1 },
  actions: { gap: SPACING.sm },
});
