import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, CardFanArt, CenteredHeading } from '@/components/ui';
import { useOpenProjectRoute } from '@/hooks/review/useOpenProjectRoute';
import { useTranslation } from '@/i18n';
import type { VotingStatus } from '@/services/results/resultsOverview';
import { SPACING } from '@/theme';

const MIN_WINDOW_HEIGHT_FOR_ART = 700;

const CONTENT_BY_STATUS = {
  notShared: { icon: 'people', messageKey: 'notShared' },
  open: { icon: 'thumbs-up', messageKey: 'noVotes' },
  closed: { icon: 'lock-closed', messageKey: 'closed' },
} as const;

/** Unlike `EmptyState`, this scrolls with the summary card, so that pull to refresh works on it. */
export function NoVotesView({ votingStatus }: { votingStatus: VotingStatus }): ReactNode {
  const { t } = useTranslation();
  const openRoute = useOpenProjectRoute();
  const hasArt = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_ART;
  const { icon, messageKey } = CONTENT_BY_STATUS[votingStatus];

  return (
    <View style={styles.content}>
      {hasArt && <CardFanArt icon={icon} width={220} />}
      <CenteredHeading
        title={t(`results.${messageKey}.title`)}
        message={t(`results.${messageKey}.message`)}
      />
      <Button
        variant="secondary"
        size="small"
        icon="person-add-outline"
        label={t(`results.${messageKey}.action`)}
        onPress={() => openRoute('share')}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  button: { alignSelf: 'center', marginTop: SPACING.sm, paddingHorizontal: SPACING.xl },
});
