import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PhotoCardFan } from '@/components/photo/PhotoCardFan';
import {
  Button,
  CenteredHeading,
  Screen,
  TopBar,
  type IconName,
  type LabeledAction,
} from '@/components/ui';
import { useIsSyncDelayed } from '@/hooks/projects/useIsSyncDelayed';
import { useOpenReviewRoute } from '@/hooks/reviewer/useOpenReviewRoute';
import { useReviewerSession, useReviewerState } from '@/hooks/reviewer/useReviewerSession';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslation } from '@/i18n';
import { getJoinedReviewStatus } from '@/services/joinedReviews/reviewStatus';
import {
  FIRST_ROUND_NUMBER,
  isKeptByReviewer,
  listRoundPhotoIds,
  listShortlistPhotos,
} from '@/store/reviewerStore';
import { SPACING } from '@/theme';

import { PreviewImage, UnavailableImageIcon } from './PreviewImage';

interface OverviewProps {
  icon: IconName;
  photoIds: readonly string[];
  title: string;
  message: string;
  action: LabeledAction;
}

function Overview({ icon, photoIds, title, message, action }: OverviewProps): ReactNode {
  const { t } = useTranslation();
  const { shareId, showRound } = useReviewerSession();
  const reviewTitle = useReviewerState((state) => state.review.title);
  useAnnouncement(title);

  return (
    <Screen
      isScrollable
      contentStyle={styles.content}
      header={<TopBar title={reviewTitle} />}
      footer={
        <>
          <Button {...action} />
          <Button
            label={t('reviewer.actions.showAllPhotos')}
            variant="text"
            onPress={() => showRound(FIRST_ROUND_NUMBER)}
          />
        </>
      }
    >
      <PhotoCardFan
        icon={icon}
        photoIds={photoIds}
        renderImage={(photoId) => (
          <PreviewImage
            shareId={shareId}
            photoId={photoId}
            contentFit="cover"
            fallback={<UnavailableImageIcon />}
          />
        )}
      />
      <CenteredHeading title={title} message={message} />
    </Screen>
  );
}

function FinishedOverview(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { displayName, outboxRowCount } = useReviewerState((state) => state.review);
  const keptPhotoIds = useReviewerState((state) =>
    state.photoIds.filter((photoId) => isKeptByReviewer(state, photoId)),
  );
  const isDelayed = useIsSyncDelayed(outboxRowCount > 0);
  return (
    <Overview
      icon="checkmark"
      photoIds={keptPhotoIds}
      title={t('reviewer.finished.title', { name: displayName })}
      message={t(isDelayed ? 'reviewer.finished.unsentMessage' : 'reviewer.finished.message')}
      action={{ label: t('common.done'), onPress: () => router.dismissTo('/') }}
    />
  );
}

function RoundOverview(): ReactNode {
  const { t } = useTranslation();
  const { showRound } = useReviewerSession();
  const roundNumber = useReviewerState((state) => state.review.roundNumber);
  const photoIds = useReviewerState((state) => listRoundPhotoIds(state, roundNumber));
  const hasVoted = useReviewerState(({ votesByPhotoId }) =>
    photoIds.some((photoId) => votesByPhotoId.get(photoId)?.value),
  );
  const messageKey = hasVoted ? 'reviewer.round.message' : 'reviewer.round.firstVoteMessage';
  return (
    <Overview
      icon="repeat"
      photoIds={photoIds}
      title={t('reviewer.round.title', { roundNumber })}
      message={t(messageKey, { count: photoIds.length })}
      action={{
        label: t('reviewer.actions.startRound', { roundNumber }),
        onPress: () => showRound(roundNumber),
      }}
    />
  );
}

function ShortlistOverview(): ReactNode {
  const { t } = useTranslation();
  const openRoute = useOpenReviewRoute();
  const photos = useReviewerState(listShortlistPhotos);
  return (
    <Overview
      icon="heart"
      photoIds={photos.map((photo) => photo.photoId)}
      title={t('reviewer.shortlist.readyTitle')}
      message={t('reviewer.shortlist.readyMessage', { count: photos.length })}
      action={{ label: t('reviewer.actions.showShortlist'), onPress: () => openRoute('shortlist') }}
    />
  );
}

/** Replaces the pager between rounds. */
export function OverviewScreen(): ReactNode {
  const status = useReviewerState((state) => getJoinedReviewStatus(state.review));
  if (status === 'shortlistPublished') {
    return <ShortlistOverview />;
  }
  return status === 'roundWaiting' ? <RoundOverview /> : <FinishedOverview />;
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.xxl },
});
