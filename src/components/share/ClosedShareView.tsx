import { DEFAULT_EXPIRY_DAYS } from '@shortroll/contract';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Badge, Button, Notice, Screen, Text, TopBar } from '@/components/ui';
import type { Share } from '@/database/shareRepository';
import { useShareAction } from '@/hooks/share/useShareAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';
import type { ShareOverview } from '@/services/sharing/shareOverview';

import { CoverCard } from './CoverCard';
import { ExpirySheet } from './ExpirySheet';
import { ReviewerList } from './ReviewerList';
import { ShareSetupView } from './ShareSetupView';

interface ClosedShareViewProps {
  share: Share;
  overview: ShareOverview;
  status: 'revoked' | 'expired';
}

/** A revoked share reopens through the set-up form. An expired one needs only a new expiry. */
export function ClosedShareView({ share, overview, status }: ClosedShareViewProps): ReactNode {
  const { t, formatDate } = useTranslation();
  const { sharing } = useServices();
  const router = useRouter();
  const isOnline = useIsOnline();
  const extension = useShareAction((days: number) => sharing.extendShare(share.projectId, days));
  const [isReopening, setIsReopening] = useState(false);
  const hasReviewers = overview.reviewers.length > 0;
  const statusLabel = t(`share.closed.${status}.status`, { date: formatDate(share.expiresAt) });

  if (isReopening && status === 'revoked') {
    return <ShareSetupView onBack={() => setIsReopening(false)} />;
  }

  return (
    <Screen
      isScrollable
      header={<TopBar title={t('share.title')} />}
      footer={
        <>
          <Button
            label={t(`share.closed.${status}.action`)}
            isDisabled={!isOnline}
            isLoading={extension.isPending}
            onPress={() => setIsReopening(true)}
          />
          {hasReviewers && (
            <Button
              variant="text"
              label={t('share.closed.showResults')}
              onPress={() => router.navigate(`/projects/${share.projectId}/results`)}
            />
          )}
        </>
      }
    >
      {!isOnline && (
        <Notice tone="warning" icon="cloud-offline-outline" message={t('account.offline')} />
      )}
      <CoverCard
        badge={
          <Badge
            tone="lightOverlay"
            icon={status === 'revoked' ? 'lock-closed' : 'time'}
            label={statusLabel}
          />
        }
      >
        <Text role="heading" variant="heading">
          {t(`share.closed.${status}.title`)}
        </Text>
        <Text color="textSecondary">{t(`share.closed.${status}.message`)}</Text>
      </CoverCard>
      {hasReviewers && <ReviewerList share={share} overview={overview} />}
      <ExpirySheet
        isOpen={isReopening}
        initialDays={DEFAULT_EXPIRY_DAYS}
        onSave={extension.runAction}
        onClose={() => setIsReopening(false)}
      />
    </Screen>
  );
}
