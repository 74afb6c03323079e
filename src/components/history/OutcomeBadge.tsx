import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DecisionBadge } from '@/components/photo/DecisionBadge';
import { IconCircle } from '@/components/ui';
import type { RunOutcome } from '@/database/historyRunRepository';

/** Overlays a thumbnail, as `DecisionBadge` does. */
export function OutcomeBadge({
  outcome,
  size = 22,
}: {
  outcome: RunOutcome;
  size?: number;
}): ReactNode {
  if (outcome === 'keep' || outcome === 'skip') {
    return <DecisionBadge decision={outcome} size={size} />;
  }
  return (
    <View style={styles.corner}>
      <IconCircle
        icon={outcome === 'undone' ? 'arrow-undo' : 'remove'}
        size={size}
        color="onLightOverlay"
        background="lightOverlay"
      />
    </View>
  );
}

const styles = StyleSheet.create({ corner: { position: 'absolute', top: '5%', right: '5%' } });
