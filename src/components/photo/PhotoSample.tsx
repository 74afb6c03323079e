import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { createThemedStyles, SPACING } from '@/theme';

import { PhotoThumbnail } from './PhotoThumbnail';

const SAMPLE_SIZE = 4;

/** The first photos of `photoIds`, with the number of the remaining ones on the last. */
export function PhotoSample({ photoIds }: { photoIds: readonly string[] }): ReactNode {
  const styles = useStyles();
  const { formatNumber } = useTranslation();
  const hasRemainder = photoIds.length > SAMPLE_SIZE;

  return (
    <View style={styles.row}>
      {photoIds.slice(0, SAMPLE_SIZE).map((photoId, index) => (
        <PhotoThumbnail key={photoId} photoId={photoId} style={styles.thumbnail}>
          {hasRemainder && index === SAMPLE_SIZE - 1 && (
            <View style={[StyleSheet.absoluteFill, styles.remainder]}>
              <Text variant="label" color="onDarkOverlay">
                {`+${formatNumber(photoIds.length - index)}`}
              </Text>
            </View>
          )}
        </PhotoThumbnail>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  thumbnail: { flex: 1, maxWidth: `${100 / SAMPLE_SIZE}%`, aspectRatio: 3 / 4 },
  remainder: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.darkOverlay,
  },
}));
