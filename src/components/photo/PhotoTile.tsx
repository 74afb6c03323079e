import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, Touchable } from '@/components/ui';
import type { Decision } from '@/database/photoRepository';
import { createThemedStyles, RADII } from '@/theme';

import { DecisionBadge } from './DecisionBadge';

interface PhotoTileProps {
  /** Read by screen readers in place of the badges. */
  label: string;
  decision?: Decision;
  /** When defined, the tile is a checkbox. */
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Shown in the bottom left corner. */
  badge?: ReactNode;
  onPress: () => void;
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
  /** An image that fills its parent. */
  children: ReactNode;
}

/** A square as wide as its parent. */
export function PhotoTile({
  label,
  decision,
  isSelected,
  isDisabled = false,
  badge,
  onPress,
  onLongPress,
  style,
  children,
}: PhotoTileProps): ReactNode {
  const styles = useStyles();
  const isSelectable = isSelected !== undefined;

  return (
    <Touchable
      role={isSelectable ? 'checkbox' : 'button'}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={[styles.tile, style]}
    >
      {children}
      {isDisabled && <View style={styles.scrim} />}
      {decision && <DecisionBadge decision={decision} />}
      {badge && <View style={styles.badge}>{badge}</View>}
      {isSelectable && !isDisabled && (
        <View
          style={[
            styles.checkbox,
            decision ? styles.leftCorner : styles.rightCorner,
            isSelected && styles.checked,
          ]}
        >
          {isSelected && <Icon name="checkmark-sharp" size={16} color="onAccent" />}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { aspectRatio: 1, overflow: 'hidden', backgroundColor: colors.fill },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  badge: { position: 'absolute', bottom: '5%', left: '5%', maxWidth: '90%' },
  checkbox: {
    position: 'absolute',
    top: '5%',
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderWidth: 2,
    borderColor: colors.onDarkOverlay,
    borderRadius: RADII.full,
    backgroundColor: colors.subtleScrim,
  },
  leftCorner: { left: '5%' },
  rightCorner: { right: '5%' },
  checked: { borderWidth: 0, backgroundColor: colors.accent },
}));
