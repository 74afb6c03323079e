import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AssetImage } from '@/components/photo/AssetImage';
import { Text } from '@/components/ui';
import { RUN_THUMBNAIL_COUNT } from '@/database/historyRunRepository';
import { useTranslation } from '@/i18n';
import { countRunPhotos, type PhotoRun } from '@/services/history/runDetails';
import { createThemedStyles, RADII } from '@/theme';

import { OutcomeBadge } from './OutcomeBadge';

function RunThumbnail({ run, index }: { run: PhotoRun; index: number }): ReactNode {
  const styles = useStyles();
  const { formatNumber } = useTranslation();
  const thumbnail = run.thumbnails[index];
  if (!thumbnail) {
    return <View style={styles.cell} />;
  }
  const remainingCount = countRunPhotos(run) - index;
  const hasRemainder = index === RUN_THUMBNAIL_COUNT - 1 && remainingCount > 1;

  return (
    <View style={[styles.cell, styles.thumbnail]}>
      <AssetImage assetId={thumbnail.assetId} size="thumbnail" />
      {hasRemainder ? (
        <View style={[StyleSheet.absoluteFill, styles.remainder]}>
          <Text variant="label" color="onDarkOverlay">{`+${formatNumber(remainingCount)}`}</Text>
        </View>
      ) : (
        <OutcomeBadge outcome={thumbnail.outcome} size={20} />
      )}
    </View>
  );
}

/** Decorative: the row's text states the counts. */
export function RunThumbnails({ run }: { run: PhotoRun }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.strip}>
      {Array.from({ length: RUN_THUMBNAIL_COUNT }, (_, index) => (
        <RunThumbnail key={index} run={run} index={index} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexDirection: 'row', gap: 6 },
  cell: { flex: 1, aspectRatio: 1 },
  thumbnail: { overflow: 'hidden', borderRadius: RADII.tile, backgroundColor: colors.fill },
  remainder: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.darkOverlay,
  },
}));
