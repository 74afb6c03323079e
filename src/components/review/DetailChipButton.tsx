import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/ui';
import { SIZES } from '@/theme';

interface DetailChipButtonProps {
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  children: ReactNode;
}

/** Gives a chip below the photo a full touch target. */
export function DetailChipButton({ label, onPress, children }: DetailChipButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.touchTarget}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    justifyContent: 'center',
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
  },
});
