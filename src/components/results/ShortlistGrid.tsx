import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoGrid } from '@/components/photo/PhotoGrid';
import { Notice } from '@/components/ui';
import { useShareAccess } from '@/hooks/results/useShareAccess';
import type { Shortlist } from '@/hooks/results/useShortlist';
import { useOpenProjectRoute } from '@/hooks/review/useOpenProjectRoute';
import { useTranslation } from '@/i18n';
import type { ResultsOverview } from '@/services/results/resultsOverview';
import { SCREEN_MARGIN, SPACING } from '@/theme';

import { ResultTile } from './ResultTile';
import { ShareStatusNotice } from './ShareStatusNotice';

const NOTICE_PROPS_BY_STATUS = {
  unpublished: { tone: 'neutral', icon: 'eye-off-outline' },
  published: { tone: 'success' },
  outdated: { tone: 'warning' },
} as const;

interface ShortlistGridProps {
  overview: ResultsOverview;
  shortlist: Shortlist;
}

function renderTile(photoId: string): ReactNode {
  return <ResultTile photoId={photoId} section="shortlist" />;
}

function PublicationNotices({ keptIds, publishableIds, status }: Shortlist): ReactNode {
  const { t } = useTranslation();
  const openRoute = useOpenProjectRoute();
  const unsharedCount = keptIds.length - publishableIds.length;

  return (
    <>
      <Notice
        {...NOTICE_PROPS_BY_STATUS[status]}
        message={t(`results.shortlist.description.${status}`)}
      />
      {unsharedCount > 0 && (
        <Notice
          tone="warning"
          message={t('results.shortlist.unshared', { count: unsharedCount })}
          action={{
            label: t('results.shortlist.addToShare'),
            onPress: () => openRoute('share/add-photos'),
          }}
        />
      )}
    </>
  );
}

export function ShortlistGrid({ overview, shortlist }: ShortlistGridProps): ReactNode {
  const { t } = useTranslation();
  const { votingStatus } = useShareAccess(overview);
  const { keptIds } = shortlist;
  const sections = useMemo(() => [{ key: 'kept', photoIds: keptIds }], [keptIds]);

  return (
    <PhotoGrid
      sections={sections}
      renderTile={renderTile}
      ListHeaderComponent={
        <View style={styles.notices}>
          <ShareStatusNotice overview={overview} offlineMessage={t('results.shortlist.offline')} />
          {votingStatus === 'open' && <PublicationNotices {...shortlist} />}
          {votingStatus === 'notShared' && (
            <Notice icon="eye-off-outline" message={t('results.shortlist.notShared')} />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  notices: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
});
