import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LoadStateView, Screen, Skeleton, TopBar } from '@/components/ui';
import { useAccount } from '@/hooks/account/useAccount';
import { useShareOverview } from '@/hooks/share/useShareOverview';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';
import { getShareStatus } from '@/services/sharing/shareOverview';
import { RADII, SCREEN_MARGIN, SPACING } from '@/theme';

import { ActiveShareView } from './ActiveShareView';
import { ClosedShareView } from './ClosedShareView';
import { OtherAccountView } from './OtherAccountView';
import { ShareSetupView } from './ShareSetupView';
import { UploadView } from './UploadView';

function ShareSkeleton(): ReactNode {
  return (
    <View style={styles.skeleton}>
      <Skeleton height={280} radius={RADII.card} />
      <Skeleton height={170} radius={RADII.card} />
    </View>
  );
}

export function ShareScreen(): ReactNode {
  const { t } = useTranslation();
  const { getTime } = useServices();
  const account = useAccount();
  const state = useShareOverview();

  if (state.status !== 'loaded') {
    return (
      <Screen header={<TopBar title={t('share.title')} />}>
        <LoadStateView state={state} skeleton={<ShareSkeleton />}>
          {() => null}
        </LoadStateView>
      </Screen>
    );
  }

  const overview = state.data;
  const { share } = overview;
  if (!share) {
    const hasFeedback = overview.reviewers.length > 0;
    return <ShareSetupView warning={hasFeedback ? t('share.setup.replacesFeedback') : undefined} />;
  }
  if (account && account.userId !== share.hostUserId) {
    return <OtherAccountView hostEmail={share.hostEmail} />;
  }
  const status = getShareStatus(share, getTime());
  switch (status) {
    case 'uploading':
      return <UploadView share={share} overview={overview} />;
    case 'active':
      return <ActiveShareView share={share} overview={overview} />;
    case 'revoked':
    case 'expired':
      return <ClosedShareView share={share} overview={overview} status={status} />;
  }
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.lg, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm },
});
