import { useRouter } from 'expo-router';
import { memo, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { IconCircle, Text } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';
import type { ProjectListItem } from '@/services/projects/projectList';
import { createThemedStyles, SCREEN_MARGIN, SPACING } from '@/theme';

import { ProjectCard } from './ProjectCard';
import type { ProjectOverlay } from './ProjectOverlays';

interface SwipeableProjectCardProps {
  item: ProjectListItem;
  onOpenOverlay: (overlay: ProjectOverlay) => void;
}

/** A swipe to the left asks to delete. The card's menu offers the same without a gesture. */
export const SwipeableProjectCard = memo(function SwipeableProjectCard({
  item,
  onOpenOverlay,
}: SwipeableProjectCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const router = useRouter();
  const { platform, projectStores } = useServices();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The release that ends a swipe can also be reported as a press on the card.
  const isSwipingRef = useRef(false);

  async function openReview(): Promise<void> {
    if (isSwipingRef.current) {
      return;
    }
    if (item.kind === 'joinedReview') {
      router.navigate(`/reviews/${item.id}`);
      return;
    }
    // With the store open, Review renders no skeleton. After a failure it loads and reports itself.
    await projectStores.openStore(item.id).catch(() => undefined);
    router.navigate(`/projects/${item.id}`);
  }

  function requestDeletion(): void {
    platform.haptics.playEffect('impact');
    swipeableRef.current?.close();
    onOpenOverlay({ type: 'delete', item });
  }

  const deleteIndicator = (
    <View aria-hidden style={styles.deleteIndicator}>
      <IconCircle icon="trash-outline" size={56} color="dangerText" background="dangerFill" />
      <Text variant="small" weight="semibold" color="dangerText">
        {t(item.kind === 'project' ? 'common.delete' : 'projects.removal.confirm')}
      </Text>
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      renderRightActions={() => deleteIndicator}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableWillOpen={requestDeletion}
      onSwipeableClose={() => (isSwipingRef.current = false)}
      childrenContainerStyle={styles.card}
    >
      <ProjectCard
        item={item}
        onPress={openReview}
        onMenuPress={() => onOpenOverlay({ type: 'menu', item })}
      />
    </Swipeable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.xxl,
    backgroundColor: colors.background,
  },
  deleteIndicator: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minWidth: 112,
    paddingRight: SCREEN_MARGIN,
    paddingBottom: SPACING.huge,
  },
}));
