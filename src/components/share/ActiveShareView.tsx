import { useState, type ReactNode } from 'react';

import { Button, Dialog, Screen, ThemedRefreshControl, TopBar } from '@/components/ui';
import type { Share } from '@/database/shareRepository';
import { useInvitation } from '@/hooks/share/useInvitation';
import { useShareAction } from '@/hooks/share/useShareAction';
import { useShareRefresh } from '@/hooks/share/useShareRefresh';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';
import type { ShareOverview } from '@/services/sharing/shareOverview';

import { AddedPhotosCard } from './AddedPhotosCard';
import { InvitationCard } from './InvitationCard';
import { ManageShareGroup } from './ManageShareGroup';
import { ReviewerList } from './ReviewerList';
import { SyncNotice } from './SyncNotice';
import { UnreadablePhotosNotice } from './UnreadablePhotosNotice';

interface ActiveShareViewProps {
  share: Share;
  overview: ShareOverview;
}

export function ActiveShareView({ share, overview }: ActiveShareViewProps): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const isOnline = useIsOnline();
  const { sendInvitation } = useInvitation(share);
  const refresh = useShareRefresh();
  const revocation = useShareAction(() => sharing.revokeShare(share.projectId));
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function confirmRevocation(): void {
    setIsDialogOpen(false);
    void revocation.runAction();
  }

  return (
    <Screen
      isScrollable
      header={<TopBar title={t('share.title')} />}
      refreshControl={
        <ThemedRefreshControl refreshing={refresh.isPending} onRefresh={refresh.runAction} />
      }
      footer={
        <>
          <Button icon="share-outline" label={t('share.active.invite')} onPress={sendInvitation} />
          <Button
            variant="dangerText"
            label={t('share.revoke.label')}
            isDisabled={!isOnline}
            isLoading={revocation.isPending}
            onPress={() => setIsDialogOpen(true)}
          />
        </>
      }
    >
      <SyncNotice share={share} offlineMessage={t('share.active.offline')} />
      {overview.uploadedCount < overview.photoIds.length && (
        <AddedPhotosCard projectId={share.projectId} overview={overview} />
      )}
      <InvitationCard share={share} />
      <UnreadablePhotosNotice photoIds={overview.unreadablePhotoIds} />
      <ReviewerList share={share} overview={overview} />
      <ManageShareGroup share={share} photoIds={overview.photoIds} />
      <Dialog
        isOpen={isDialogOpen}
        isDestructive
        icon="lock-closed-outline"
        title={t('share.revoke.title')}
        message={t('share.revoke.message')}
        confirmLabel={t('share.revoke.confirm')}
        onConfirm={confirmRevocation}
        onCancel={() => setIsDialogOpen(false)}
      />
    </Screen>
  );
}
