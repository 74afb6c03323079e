import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar, Icon, Text, type IconName } from '@/components/ui';
import type { ReviewerVote } from '@/database/photoVoteRepository';
import { useTranslation } from '@/i18n';
import { createThemedStyles, RADII, SPACING, type ColorName } from '@/theme';

interface VoterGroupProps {
  title: string;
  icon: IconName;
  color: ColorName;
  votes: readonly ReviewerVote[];
}

export function VoterGroup({ title, icon, color, votes }: VoterGroupProps): ReactNode {
  const styles = useStyles();
  const { t, formatNumber } = useTranslation();
  if (votes.length === 0) {
    return null;
  }

  return (
    <View role="group" aria-label={title} style={styles.group}>
      <View style={styles.header}>
        <Icon name={icon} size={16} color={color} />
        <Text role="heading" variant="small" weight="semibold" color={color}>
          {`${title} · ${formatNumber(votes.length)}`}
        </Text>
      </View>
      <View style={styles.voters}>
        {votes.map(({ reviewerId, displayName, roundNumber }) => (
          <View key={reviewerId} accessible style={styles.voter}>
            <Avatar name={displayName} size={28} />
            <Text variant="small" weight="medium" numberOfLines={1} style={styles.name}>
              {displayName}
            </Text>
            {roundNumber !== null && roundNumber > 1 && (
              <Text variant="caption" color="textSecondary">
                {t('reviewer.roundLabel', { roundNumber })}
              </Text>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  voters: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  voter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    padding: SPACING.xs,
    paddingRight: SPACING.md,
    borderRadius: RADII.full,
    backgroundColor: colors.fill,
  },
  name: { flexShrink: 1 },
}));
