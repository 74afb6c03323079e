import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { usePhoto } from '@/hooks/useProjectStore';
import { useTranslation } from '@/i18n';
import { MAX_FONT_SCALES, SPACING, TYPOGRAPHY } from '@/theme';

import { describeSuggestion } from './describeSuggestion';

/** A caption below the photo. Every analysed photo reserves its height, so all have one size. */
export function PhotoSuggestion({ photoId }: { photoId: string }): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { hint, notCheckedCause } = usePhoto(photoId);
  if (hint === null && notCheckedCause === null) {
    return null;
  }
  const label = hint && describeSuggestion(t, hint);
  const height = TYPOGRAPHY.small.lineHeight * Math.min(fontScale, MAX_FONT_SCALES.small);

  return (
    <View style={[styles.caption, { height }]}>
      {label !== null && (
        <>
          <Icon name="sparkles" size={13} color="accentText" />
          <Text variant="small" weight="medium" numberOfLines={1} style={styles.label}>
            {label}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
