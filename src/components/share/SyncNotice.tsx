import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Notice } from '@/components/ui';
import type { Share } from '@/database/shareRepository';
import { useAccount } from '@/hooks/account/useAccount';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTranslation } from '@/i18n';

interface SyncNoticeProps {
  share: Share | null;
  offlineMessage: string;
  style?: StyleProp<ViewStyle>;
}

/** Says why an active share's feedback is not arriving. Otherwise it renders nothing. */
export function SyncNotice({ share, offlineMessage, style }: SyncNoticeProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const account = useAccount();
  const isOnline = useIsOnline();

  if (share?.status !== 'active') {
    return null;
  }
  if (!isOnline) {
    return <Notice icon="cloud-offline-outline" message={offlineMessage} style={style} />;
  }
  if (account?.userId === share.hostUserId) {
    return null;
  }
  const signInAction = { label: t('account.signIn'), onPress: () => router.navigate('/sign-in') };
  return (
    <Notice
      tone="warning"
      message={t('share.active.signedOut', { email: share.hostEmail })}
      action={account ? undefined : signInAction}
      style={style}
    />
  );
}
