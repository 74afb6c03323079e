import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { PagerControls } from '@/components/pager/PagerControls';
import { NO_ZOOM } from '@/components/pager/pagerGeometry';
import { Button, IconButton, Text } from '@/components/ui';
import { useIsCompactWindow } from '@/hooks/useIsCompactWindow';
import { useTranslation } from '@/i18n';
import { createFramePair, selectFrame } from '@/services/hints/framePair';
import type { SimilarGroup } from '@/services/hints/similarGroups';
import { SCREEN_MARGIN, SPACING } from '@/theme';

import { ComparePane } from './ComparePane';
import { FrameStrip } from './FrameStrip';

interface GroupViewProps {
  group: SimilarGroup;
  groupIndex: number;
  onGroupIndexChange: (groupIndex: number) => void;
  onKeep: (photoIds: readonly string[]) => void;
}

/** Needs a new `key` whenever the photos of `group` change. */
export function GroupView({
  group,
  groupIndex,
  onGroupIndexChange,
  onKeep,
}: GroupViewProps): ReactNode {
  const { t } = useTranslation();
  const isCompactWindow = useIsCompactWindow();
  const zoom = useSharedValue(NO_ZOOM);
  const [pair, setPair] = useState(() => createFramePair(group));
  const isPair = group.photos.length === 2;
  const handleSelect = (photoId: string): void => setPair(selectFrame(pair, photoId));

  return (
    <View style={styles.group}>
      <View role="radiogroup" aria-label={t('hints.compare.choiceLabel')} style={styles.panes}>
        {pair.photoIds.map((photoId, paneIndex) => (
          <ComparePane
            key={paneIndex}
            photoId={photoId}
            isChosen={photoId === pair.chosenPhotoId}
            zoom={zoom}
            onChoose={() => handleSelect(photoId)}
          />
        ))}
      </View>
      {!isPair && <FrameStrip photos={group.photos} pair={pair} onSelect={handleSelect} />}
      {(isPair || !isCompactWindow) && (
        <Text variant="caption" color="textSecondary" align="center" numberOfLines={1}>
          {t('hints.compare.gestures')}
        </Text>
      )}
      <PagerControls>
        <View style={styles.actions}>
          <Button
            label={t('hints.compare.keepChosen')}
            variant="keep"
            icon="checkmark"
            onPress={() => onKeep([pair.chosenPhotoId])}
          />
          <View style={styles.navigation}>
            <IconButton
              icon="chevron-back"
              label={t('hints.compare.previousGroup')}
              isDisabled={groupIndex === 0}
              onPress={() => onGroupIndexChange(groupIndex - 1)}
            />
            <Button
              label={
                isPair
                  ? t('hints.compare.keepBoth')
                  : t('hints.compare.keepAll', { photoCount: group.photos.length })
              }
              variant="text"
              onPress={() => onKeep(group.photos.map((photo) => photo.id))}
            />
            <IconButton
              icon="chevron-forward"
              label={t('hints.compare.nextGroup')}
              onPress={() => onGroupIndexChange(groupIndex + 1)}
            />
          </View>
        </View>
      </PagerControls>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flex: 1, gap: SPACING.sm },
  panes: { flex: 1, justifyContent: 'center', gap: SPACING.xs },
  actions: { gap: SPACING.xs, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xs },
  navigation: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
