import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PhotoHint } from '@/database/photoRepository';
import { SPACING } from '@/theme';

import { SuggestionBadge } from './SuggestionBadge';

/** Sits above its parent and takes no space, so that the photo never moves for it. */
export function PhotoSuggestion({ hint }: { hint: PhotoHint }): ReactNode {
  return (
    <View style={styles.suggestion}>
      <SuggestionBadge suggestion={hint.suggestion} reason={hint.reason} />
    </View>
  );
}

const styles = StyleSheet.create({
  suggestion: {
    position: 'absolute',
    right: 0,
    bottom: '100%',
    left: 0,
    alignItems: 'center',
    padding: SPACING.sm,
    pointerEvents: 'none',
  },
});
