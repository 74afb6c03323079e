import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, IconCircle, Text } from '@/components/ui';
import { useIsCompactWindow } from '@/hooks/useIsCompactWindow';
import { useTranslation } from '@/i18n';
import { createThemedStyles, SPACING } from '@/theme';

/** Covers the card but lets gestures through, so that the user can try a swipe at once. */
export function SwipeTutorial({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const iconSize = useIsCompactWindow() ? 28 : 44;
  return (
    <View style={styles.overlay}>
      <View style={styles.directions}>
        <View style={styles.direction}>
          <IconCircle
            icon="arrow-back"
            size={iconSize}
            color="onLightOverlay"
            background="lightOverlay"
          />
          <Text variant="label" color="onDarkOverlay" align="center">
            {t('review.tutorial.skip')}
          </Text>
        </View>
        <View style={styles.direction}>
          <IconCircle icon="arrow-forward" size={iconSize} color="onKeep" background="keep" />
          <Text variant="label" color="onDarkOverlay" align="center">
            {t('review.tutorial.keep')}
          </Text>
        </View>
      </View>
      <View style={styles.message}>
        <Text variant="small" color="onDarkOverlay" align="center">
          {t('review.tutorial.message')}
        </Text>
      </View>
      <Button
        label={t('review.tutorial.dismiss')}
        size="small"
        onPress={onDismiss}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: '3%',
    paddingHorizontal: SPACING.sm,
    backgroundColor: colors.darkOverlay,
    pointerEvents: 'box-none',
  },
  directions: { flexDirection: 'row', gap: SPACING.xxxl, pointerEvents: 'none' },
  direction: { flexShrink: 1, alignItems: 'center', gap: SPACING.sm },
  message: { maxWidth: 290, pointerEvents: 'none' },
  button: { minWidth: 132 },
}));
