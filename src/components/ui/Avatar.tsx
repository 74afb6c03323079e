import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AVATAR_COLORS, createThemedStyles, RADII, SPACING } from '@/theme';

import { Text } from './Text';

const MAX_STACKED_AVATAR_COUNT = 4;
const STACKED_AVATAR_SIZE = 30;

interface AvatarProps {
  name: string;
  size?: number;
}

function getAvatarColor(name: string): string | undefined {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length];
}

/** Hidden from screen readers: the name is expected beside it. */
export function Avatar({ name, size = 36 }: AvatarProps): ReactNode {
  const styles = useStyles();
  const [initial = ''] = [...name.trim().toUpperCase()];
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: getAvatarColor(name) }]}
    >
      <Text
        allowFontScaling={false}
        weight="semibold"
        color="onLightOverlay"
        style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
      >
        {initial}
      </Text>
    </View>
  );
}

export function AvatarStack({ names }: { names: readonly string[] }): ReactNode {
  const styles = useStyles();
  if (names.length === 0) {
    return null;
  }
  const hasOverflow = names.length > MAX_STACKED_AVATAR_COUNT;
  const visibleNames = hasOverflow ? names.slice(0, MAX_STACKED_AVATAR_COUNT - 1) : names;

  return (
    <View accessible role="img" aria-label={names.join(', ')} style={styles.stack}>
      {visibleNames.map((name, index) => (
        <View key={index} style={styles.stackItem}>
          <Avatar name={name} size={STACKED_AVATAR_SIZE} />
        </View>
      ))}
      {hasOverflow && (
        <View style={[styles.circle, styles.stackItem, styles.overflow]}>
          <Text
            allowFontScaling={false}
            variant="caption"
            weight="semibold"
          >{`+${names.length - visibleNames.length}`}</Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
  stack: { flexDirection: 'row', paddingLeft: SPACING.sm },
  stackItem: {
    marginLeft: -SPACING.sm,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: RADII.full,
  },
  overflow: { paddingHorizontal: SPACING.sm, backgroundColor: colors.fill },
}));
