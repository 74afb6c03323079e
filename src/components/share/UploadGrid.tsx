import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoThumbnail } from '@/components/photo/PhotoThumbnail';
import { IconCircle } from '@/components/ui';
import type { ShareOverview } from '@/services/sharing/shareOverview';
import { SPACING } from '@/theme';

const PAGE_SIZE = 9;

/** Shows the page of photos that the upload has reached. Photos upload in manifest order. */
export function UploadGrid({ overview }: { overview: ShareOverview }): ReactNode {
  const { photoIds, uploadedCount } = overview;
  const currentPageStart = uploadedCount - (uploadedCount % PAGE_SIZE);
  const startIndex = Math.max(0, Math.min(currentPageStart, photoIds.length - PAGE_SIZE));

  return (
    <View style={styles.grid}>
      {photoIds.slice(startIndex, startIndex + PAGE_SIZE).map((photoId, index) => {
        const isUploaded = startIndex + index < uploadedCount;
        return (
          <View key={photoId} style={styles.cell}>
            <PhotoThumbnail photoId={photoId} style={!isUploaded && styles.pending}>
              {isUploaded && (
                <View style={styles.badge}>
                  <IconCircle
                    icon="checkmark-sharp"
                    size={22}
                    color="onAccent"
                    background="accent"
                  />
                </View>
              )}
            </PhotoThumbnail>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.3%', padding: SPACING.xs },
  pending: { opacity: 0.3 },
  badge: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});
