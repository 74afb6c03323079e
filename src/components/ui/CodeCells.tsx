import type { ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import { createThemedStyles, RADII, SIZES, SPACING } from '@/theme';

import { Text } from './Text';

interface CodeCellsProps extends AccessibilityProps {
  code: string;
  cellCount?: number;
  activeIndex?: number;
  isInvalid?: boolean;
}

/** Shows `code` with one character in each cell. */
export function CodeCells({
  code,
  cellCount = code.length,
  activeIndex,
  isInvalid = false,
  ...accessibilityProps
}: CodeCellsProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.cells} {...accessibilityProps}>
      {Array.from({ length: cellCount }, (_, index) => (
        <View
          key={index}
          style={[styles.cell, index === activeIndex && styles.active, isInvalid && styles.invalid]}
        >
          <Text variant="heading">{code[index]}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cells: { flexDirection: 'row', gap: SPACING.sm },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZES.input,
    borderWidth: 2,
    borderColor: colors.fill,
    borderRadius: RADII.tile,
    backgroundColor: colors.fill,
  },
  active: { borderColor: colors.text },
  invalid: { borderColor: colors.dangerText },
}));
