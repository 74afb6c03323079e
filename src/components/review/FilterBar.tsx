import { memo, useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Chip } from '@/components/ui';
import { useOpenProjectRoute } from '@/hooks/review/useOpenProjectRoute';
import { useReviewSession, useReviewState } from '@/hooks/review/useReviewSession';
import { useProjectState } from '@/hooks/useProjectStore';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useTranslation } from '@/i18n';
import { PHOTO_FILTERS, type PhotoFilter } from '@/store/photoFilters';
import { SPACING } from '@/theme';

import { ScrollEdgeFade } from './ScrollEdgeFade';

/** Leaves part of the previous chip visible before the selected one. */
const SELECTED_CHIP_INSET = 120;
/** Leaves room for the Compare chip. */
const SIMILAR_CHIP_INSET = 32;
const FADE_WIDTH = 28;

const FilterChip = memo(function FilterChip({ filter }: { filter: PhotoFilter }): ReactNode {
  const { t } = useTranslation();
  const { selectFilter } = useReviewSession();
  const isSelected = useReviewState((state) => state.filter === filter);
  const photoCount = useProjectState((state) => state.filterCounts[filter]);
  return (
    <Chip
      role="radio"
      label={t(`review.filters.${filter}`)}
      count={photoCount}
      isSelected={isSelected}
      onPress={() => selectFilter(filter)}
    />
  );
});

function CompareChip(): ReactNode {
  const { t } = useTranslation();
  const openRoute = useOpenProjectRoute();
  const hasGroups = useProjectState((state) => state.filterCounts.similar > 0);
  return (
    hasGroups && (
      <Chip
        label={t('hints.actions.compare')}
        icon="copy-outline"
        trailingIcon="chevron-forward"
        onPress={() => openRoute('compare')}
      />
    )
  );
}

export const FilterBar = memo(function FilterBar(): ReactNode {
  const { t } = useTranslation();
  const selectedFilter = useReviewState((state) => state.filter);
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const chipOffsetsRef = useRef<Partial<Record<PhotoFilter, number>>>({});

  const scrollToChip = useStableCallback((filter: PhotoFilter, animated: boolean) => {
    const inset = filter === 'similar' ? SIMILAR_CHIP_INSET : SELECTED_CHIP_INSET;
    const x = Math.max((chipOffsetsRef.current[filter] ?? 0) - inset, 0);
    scrollViewRef.current?.scrollTo({ x, animated });
  });

  useEffect(
    () => scrollToChip(selectedFilter, !isMotionReduced),
    [scrollToChip, selectedFilter, isMotionReduced],
  );

  function handleChipLayout(filter: PhotoFilter, offset: number): void {
    const isFirstLayout = !chipOffsetsRef.current[filter];
    chipOffsetsRef.current[filter] = offset;
    if (isFirstLayout && filter === selectedFilter) {
      scrollToChip(filter, false);
    }
  }

  return (
    <View>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="radiogroup"
        aria-label={t('review.filterLabel')}
        showsHorizontalScrollIndicator={false}
        // The scroll range grows only after the Compare chip has been laid out.
        onContentSizeChange={() =>
          selectedFilter === 'similar' && scrollToChip('similar', !isMotionReduced)
        }
        contentContainerStyle={styles.chips}
      >
        {PHOTO_FILTERS.map((filter) => (
          <View
            key={filter}
            onLayout={(event) => handleChipLayout(filter, event.nativeEvent.layout.x)}
            style={styles.chipGroup}
          >
            <FilterChip filter={filter} />
            {filter === 'similar' && filter === selectedFilter && <CompareChip />}
          </View>
        ))}
      </ScrollView>
      <ScrollEdgeFade width={FADE_WIDTH} />
    </View>
  );
});

const styles = StyleSheet.create({
  chipGroup: { flexDirection: 'row', gap: SPACING.sm },
  chips: {
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: FADE_WIDTH,
    paddingBottom: SPACING.xs,
  },
});
