import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Icon, IconCircle, Skeleton, Text, type IconName } from '@/components/ui';
import { useDownloadTimeout } from '@/hooks/photo/useDownloadTimeout';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { useTranslation, type TranslationKey } from '@/i18n';
import { restoreLibraryAccess, type AssetProblem } from '@/services/review/assetDiagnosis';
import { createThemedStyles, SPACING } from '@/theme';

const PROBLEM_ICONS: Record<AssetProblem, IconName> = {
  missing: 'image-outline',
  inCloud: 'cloud-offline-outline',
  unreadable: 'alert-circle-outline',
  noAccess: 'lock-closed-outline',
  notAllowed: 'lock-closed-outline',
};

const ACTION_LABEL_KEYS: Record<Exclude<AssetProblem, 'missing'>, TranslationKey> = {
  inCloud: 'common.retry',
  unreadable: 'common.retry',
  noAccess: 'review.asset.allowAccess',
  notAllowed: 'review.asset.choosePhotos',
};

interface AssetProblemViewProps {
  problem: AssetProblem;
  onRetry: () => void;
}

export function AssetProblemView({ problem, onRetry }: AssetProblemViewProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { photoLibrary } = useServices().platform;

  const { runAction: resolveProblem } = useAsyncAction(async () => {
    if (problem === 'noAccess') {
      await restoreLibraryAccess(photoLibrary);
    } else if (problem === 'notAllowed') {
      await photoLibrary.presentLimitedAccessPicker();
    }
    onRetry();
  });

  return (
    <View style={[styles.placeholder, styles.padded]}>
      <IconCircle icon={PROBLEM_ICONS[problem]} size={48} color="textSecondary" />
      <Text variant="label" align="center">
        {t(`review.asset.${problem}.title`)}
      </Text>
      <Text variant="small" color="textSecondary" align="center" style={styles.message}>
        {t(`review.asset.${problem}.message`)}
      </Text>
      {problem !== 'missing' && (
        <Button
          label={t(ACTION_LABEL_KEYS[problem])}
          variant="secondary"
          size="small"
          onPress={resolveProblem}
        />
      )}
    </View>
  );
}

export function AssetProblemIcon({ problem }: { problem: AssetProblem }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.placeholder}>
      <Icon name={PROBLEM_ICONS[problem]} color="textSecondary" />
    </View>
  );
}

export function CloudDownloadView({ onTimeout }: { onTimeout: () => void }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  useDownloadTimeout(onTimeout);
  return (
    <View style={[styles.placeholder, styles.padded]}>
      <Skeleton radius={0} style={StyleSheet.absoluteFill} />
      <Icon name="cloud-download-outline" size={32} color="textSecondary" />
      <Text variant="small" color="textSecondary" align="center">
        {t('review.asset.downloading')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  placeholder: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  padded: { gap: SPACING.sm, padding: SPACING.lg },
  message: { maxWidth: 250, marginBottom: SPACING.xs },
}));
