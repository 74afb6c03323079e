import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/ui';
import { useAccount } from '@/hooks/account/useAccount';
import { useIsSyncDelayed } from '@/hooks/projects/useIsSyncDelayed';
import { usePendingDeletionCounts } from '@/hooks/share/usePendingDeletionCounts';
import { useTranslation } from '@/i18n';
import { SCREEN_MARGIN, SPACING } from '@/theme';

export function PendingDeletionNotice(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const isSignedIn = useAccount() !== null;
  const { ownCount, otherAccountCount } = usePendingDeletionCounts();
  const count = ownCount + otherAccountCount;
  const isDelayed = useIsSyncDelayed(count > 0);
  const signInAction = {
    label: t('projects.deletion.signIn'),
    onPress: () => router.navigate('/sign-in'),
  };

  return (
    isDelayed && (
      <Notice
        tone="warning"
        icon="time-outline"
        title={t('projects.deletion.pendingTitle', { count })}
        message={t(
          otherAccountCount === 0
            ? 'projects.deletion.pendingMessage'
            : 'projects.deletion.signInMessage',
        )}
        action={isSignedIn ? undefined : signInAction}
        style={styles.notice}
      />
    )
  );
}

export function UnsentChangesNotice({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  const isDelayed = useIsSyncDelayed(count > 0);
  return (
    isDelayed && (
      <Notice
        icon="cloud-offline-outline"
        title={t('projects.unsent.title', { count })}
        message={t('projects.unsent.message')}
        style={styles.notice}
      />
    )
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.lg },
});
