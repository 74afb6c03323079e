import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui';
import type { Decision } from '@/database/photoRepository';
import { createThemedStyles, RADII } from '@/theme';

interface DecisionBadgeProps {
  decision: Decision;
  size?: number;
}

/**
 * Overlays a thumbnail: a mark in the top right corner, and a scrim when the photo is skipped. The
 * thumbnail's label states the decision for screen readers.
 */
export function DecisionBadge({ decision, size = 22 }: DecisionBadgeProps): ReactNode {
  const styles = useStyles();
  if (decision === 'undecided') {
    return null;
  }
  const isKept = decision === 'keep';
  return (
    <View style={[styles.overlay, !isKept && styles.scrim]}>
      <View style={[styles.mark, styles[decision], { width: size, height: size }]}>
        <Icon
          name={isKept ? 'checkmark-sharp' : 'close'}
          size={Math.round(size * 0.72)}
          color={isKept ? 'onKeep' : 'text'}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  scrim: { backgroundColor: colors.scrim },
  mark: {
    position: 'absolute',
    top: '5%',
    right: '5%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  keep: { backgroundColor: colors.keep },
  skip: { backgroundColor: colors.border },
}));
