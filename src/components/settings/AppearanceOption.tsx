import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { Icon, Text, Touchable } from '@/components/ui';
import { useTranslation } from '@/i18n';
import type { Preferences } from '@/services/core/preferenceService';
import { ART_COLORS, COLORS, createThemedStyles, RADII, SPACING, type ColorScheme } from '@/theme';

const THUMBNAIL_WIDTH = 80;
const THUMBNAIL_HEIGHT = 124;

interface AppearanceOptionProps {
  appearance: Preferences['appearance'];
  isSelected: boolean;
  onPress: () => void;
}

/** A miniature of the Projects tab. */
function ScreenThumbnail({ colorScheme }: { colorScheme: ColorScheme }): ReactNode {
  const colors = COLORS[colorScheme];
  return (
    <Svg width={THUMBNAIL_WIDTH} height={THUMBNAIL_HEIGHT}>
      <Rect width={THUMBNAIL_WIDTH} height={THUMBNAIL_HEIGHT} fill={colors.background} />
      <Rect x={8} y={14} width={28} height={7} rx={3.5} fill={colors.text} />
      <Rect x={8} y={28} width={64} height={42} rx={8} fill={ART_COLORS.gradients.accent[0]} />
      <Rect x={8} y={76} width={44} height={4} rx={2} fill={colors.skip} />
      <Rect x={8} y={85} width={64} height={3} rx={1.5} fill={colors.border} />
      <Rect x={8} y={85} width={22} height={3} rx={1.5} fill={colors.keep} />
      <Rect x={8} y={102} width={47} height={14} rx={7} fill={colors.border} />
      <Rect x={10} y={104} width={22} height={10} rx={5} fill={colors.accent} />
      <Circle cx={65} cy={109} r={7} fill={colors.text} />
    </Svg>
  );
}

export function AppearanceOption({
  appearance,
  isSelected,
  onPress,
}: AppearanceOptionProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.option}>
      <View aria-hidden style={[styles.frame, isSelected && styles.selectedFrame]}>
        <ScreenThumbnail colorScheme={appearance === 'light' ? 'light' : 'dark'} />
        {appearance === 'system' && (
          <View style={styles.leftHalf}>
            <ScreenThumbnail colorScheme="light" />
          </View>
        )}
      </View>
      <Text variant="small" weight="medium">
        {t(`settings.appearance.${appearance}`)}
      </Text>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'accentText' : 'textSecondary'}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: { flex: 1, alignItems: 'center', gap: SPACING.sm },
  frame: {
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: RADII.card,
  },
  selectedFrame: { borderColor: colors.accent },
  leftHalf: { position: 'absolute', width: THUMBNAIL_WIDTH / 2, overflow: 'hidden' },
}));
