import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, SPACING } from '@/theme';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionCardProps {
  icon: IconName;
  title: string;
  description: string;
  /** Omit it when `children` contain a control or a progress bar. */
  onPress?: () => void;
  /** When defined, a pressable card has the role `radio`. */
  isSelected?: boolean;
  trailing?: ReactNode;
  children?: ReactNode;
}

export function OptionCard({
  icon,
  title,
  description,
  onPress,
  isSelected,
  trailing,
  children,
}: OptionCardProps): ReactNode {
  const styles = useStyles();
  const card = (
    <Card style={isSelected && styles.selected}>
      <View style={styles.header}>
        <IconCircle icon={icon} background={isSelected ? 'surface' : 'fill'} />
        <View style={styles.texts}>
          <Text variant="label">{title}</Text>
          <Text variant="small" color="textSecondary">
            {description}
          </Text>
        </View>
        {trailing}
      </View>
      {children}
    </Card>
  );

  if (!onPress) {
    return card;
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
    >
      {card}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  selected: {
    // The padding compensates for the wider border, so that the content does not move.
    padding: SPACING.lg - 1,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accentFill,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
}));
