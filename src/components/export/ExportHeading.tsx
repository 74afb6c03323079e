import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AssetImage } from '@/components/photo/AssetImage';
import { PhotoCardFan } from '@/components/photo/PhotoCardFan';
import { Text, type IconName } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePhoto } from '@/hooks/useProjectStore';
import { SPACING } from '@/theme';

function FanImage({ photoId }: { photoId: string }): ReactNode {
  return <AssetImage assetId={usePhoto(photoId).assetId} size="thumbnail" />;
}

export function ExportPhotoFan(props: { photoIds: readonly string[]; icon: IconName }): ReactNode {
  return <PhotoCardFan {...props} renderImage={(photoId) => <FanImage photoId={photoId} />} />;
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
