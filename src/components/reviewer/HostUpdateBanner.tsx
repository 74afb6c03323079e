import type { ReactNode } from 'react';

import { Icon, Text, Touchable, type IconName } from '@/components/ui';
import { useOpenReviewRoute } from '@/hooks/reviewer/useOpenReviewRoute';
import { useReviewerSession, useReviewerState } from '@/hooks/reviewer/useReviewerSession';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslation } from '@/i18n';
import { isRoundWaiting } from '@/services/joinedReviews/reviewStatus';
import { createThemedStyles, RADII, SIZES, SPACING } from '@/theme';

interface BannerProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function Banner({ icon, label, onPress }: BannerProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(label);
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.banner}>
      <Icon name={icon} size={18} color="accentText" />
      <Text variant="small" weight="semibold" color="accentText" style={styles.label}>
        {label}
      </Text>
      <Icon name="chevron-forward" size={16} color="accentText" />
    </Touchable>
  );
}

/** Offers a new round or the shortlist without changing the list that is being voted on. */
export function HostUpdateBanner(): ReactNode {
  const { t } = useTranslation();
  const openRoute = useOpenReviewRoute();
  const { showRound } = useReviewerSession();
  const roundNumber = useReviewerState((state) => state.review.roundNumber);
  const hasShortlist = useReviewerState((state) => state.review.shortlistPhotoIds !== null);
  const hasUnlistedRound = useReviewerState(
    (state) => isRoundWaiting(state.review) && state.listedRoundNumber !== roundNumber,
  );

  if (hasUnlistedRound) {
    return (
      <Banner
        icon="repeat"
        label={t('reviewer.round.title', { roundNumber })}
        onPress={() => showRound(roundNumber)}
      />
    );
  }
  return (
    hasShortlist && (
      <Banner
        icon="heart"
        label={t('reviewer.shortlist.readyTitle')}
        onPress={() => openRoute('shortlist')}
      />
    )
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.accentFill,
  },
  label: { flex: 1 },
}));
