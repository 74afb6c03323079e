import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Avatar, Dialog, Notice, Row, RowGroup } from '@/components/ui';
import { useAccount } from '@/hooks/account/useAccount';
import { useEntitlement } from '@/hooks/pro/useEntitlement';
import { usePendingDeletionCounts } from '@/hooks/share/usePendingDeletionCounts';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';

export function AccountRow(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const account = useAccount();

  return account ? (
    <Row
      leading={<Avatar name={account.email} size={44} />}
      label={account.email}
      description={t('account.signedIn')}
    />
  ) : (
    <Row
      icon="person-circle-outline"
      label={t('account.signIn')}
      description={t('account.signInDescription')}
      hasChevron
      onPress={() => router.navigate('/sign-in')}
    />
  );
}

export function DeleteCloudDataRow(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Row
      icon="trash-outline"
      label={t('account.deletion.cloudData.label')}
      isDestructive
      onPress={() => router.navigate('/account/delete-cloud-data')}
    />
  );
}

/** Sign out and Delete account. The rows are hidden while nobody is signed in. */
export function SignOutGroup(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { session } = useServices();
  const account = useAccount();
  const isPurchaser = useEntitlement()?.source === 'purchase';
  const pendingDeletionCount = usePendingDeletionCounts().ownCount;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const signOut = useAsyncAction(() => {
    setIsDialogOpen(false);
    return session.signOut();
  });

  return (
    <>
      {account && (
        <RowGroup>
          <Row
            icon="log-out-outline"
            label={t('account.signOut.label')}
            onPress={() => setIsDialogOpen(true)}
          />
          <Row
            icon="person-remove-outline"
            label={t('account.deletion.account.label')}
            isDestructive
            onPress={() => router.navigate('/account/delete')}
          />
        </RowGroup>
      )}
      <Dialog
        isOpen={isDialogOpen}
        icon="log-out-outline"
        title={t('account.signOut.title')}
        message={t('account.signOut.message')}
        confirmLabel={t('account.signOut.label')}
        onConfirm={signOut.runAction}
        onCancel={() => setIsDialogOpen(false)}
      >
        {isPurchaser && <Notice icon="star-outline" message={t('pro.signOutNotice')} />}
        {pendingDeletionCount > 0 && (
          <Notice
            tone="warning"
            message={t('account.signOut.pendingDeletions', { count: pendingDeletionCount })}
          />
        )}
      </Dialog>
    </>
  );
}
