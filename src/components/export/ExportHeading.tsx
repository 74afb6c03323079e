import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoCardFan } from '@/components/photo/PhotoCardFan';
import { ProjectThumbnailImage } from '@/components/photo/ProjectThumbnailImage';
import { Text, type IconName } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { SPACING } from '@/theme';

export function ExportPhotoFan(props: { photoIds: readonly string[]; icon: IconName }): ReactNode {
  return (
    <PhotoCardFan
      {...props}
      renderImage={(photoId) => <ProjectThumbnailImage photoId={photoId} />}
    />
  );
}

export function ExportHeading({ title, message }: { title: string; message: string }): ReactNode {
  useAnnouncement(title);
  return (
    <View style={styles.texts}>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ texts: { gap: SPACING.sm, paddingHorizontal: SPACING.md } });
