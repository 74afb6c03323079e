import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Decision } from '@/database/photoRepository';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslation } from '@/i18n';

import type { SwipeDecision } from './pagerGeometry';

interface PhotoAccessibilityTargetProps {
  index: number;
  photoCount: number;
  decision: Decision;
  onDecide: (decision: SwipeDecision) => void;
  onIndexChange: (index: number) => void;
  onToggleFullScreen: () => void;
}

/** Represents the current photo to screen readers, with an action for each gesture. */
export function PhotoAccessibilityTarget({
  index,
  photoCount,
  decision,
  onDecide,
  onIndexChange,
  onToggleFullScreen,
}: PhotoAccessibilityTargetProps): ReactNode {
  const { t } = useTranslation();
  const photoLabel = t('review.pager.label', {
    position: index + 1,
    total: photoCount,
    decision: t(`review.decision.${decision}`),
  });
  useAnnouncement(photoLabel);

  const actions = [
    { name: 'keep', label: t('common.keep'), runAction: () => onDecide('keep') },
    { name: 'skip', label: t('common.skip'), runAction: () => onDecide('skip') },
    { name: 'next', label: t('review.pager.nextPhoto'), runAction: () => onIndexChange(index + 1) },
    {
      name: 'previous',
      label: t('review.pager.previousPhoto'),
      runAction: () => onIndexChange(Math.max(index - 1, 0)),
    },
    { name: 'activate', label: t('review.pager.enterFullScreen'), runAction: onToggleFullScreen },
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={photoLabel}
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.find(({ name }) => name === nativeEvent.actionName)?.runAction()
      }
      style={StyleSheet.absoluteFill}
    />
  );
}
