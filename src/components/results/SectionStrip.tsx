import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Icon, Text, TextLink, Touchable } from '@/components/ui';
import type { SectionAction } from '@/hooks/results/useSectionActions';
import { useOpenProjectRoute } from '@/hooks/review/useOpenProjectRoute';
import { useTranslation } from '@/i18n';
import type { ResultSection } from '@/services/results/resultSections';
import { createThemedStyles, RADII, SCREEN_MARGIN, SIZES, SPACING } from '@/theme';

import { ResultTile } from './ResultTile';

const MAX_TILE_COUNT = 8;
const VISIBLE_TILE_COUNT = 3;
const TILE_GAP = SPACING.sm;
const MIN_TILE_WIDTH = 110;

interface SectionStripProps {
  section: ResultSection;
  photoIds: readonly string[];
  action: SectionAction | null;
}

export function SectionStrip({ section, photoIds, action }: SectionStripProps): ReactNode {
  const styles = useStyles();
  const { t, formatNumber } = useTranslation();
  const openRoute = useOpenProjectRoute();
  const rowWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const width = Math.max((rowWidth + TILE_GAP) / VISIBLE_TILE_COUNT - TILE_GAP, MIN_TILE_WIDTH);
  const title = t(`results.sections.${section}.title`);
  const isEmpty = photoIds.length === 0;
  const openGrid = (): void => openRoute('results/grid', { section });

  return (
    <View>
      <View style={styles.header}>
        <Touchable
          aria-label={`${title}, ${t('common.photoCount', { count: photoIds.length })}`}
          disabled={isEmpty}
          feedback="opacity"
          onPress={openGrid}
          style={styles.titleButton}
        >
          <Text variant="label" style={styles.title}>
            {title}
          </Text>
          <Text variant="small" color="textSecondary">
            {formatNumber(photoIds.length)}
          </Text>
          {!isEmpty && <Icon name="chevron-forward" size={14} color="textSecondary" />}
        </Touchable>
        {action && <TextLink size="small" aria-label={`${action.label}, ${title}`} {...action} />}
      </View>
      {isEmpty ? (
        <Text variant="small" color="textSecondary" style={styles.emptyMessage}>
          {t(`results.sections.${section}.empty`)}
        </Text>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.tiles}
        >
          {photoIds.slice(0, MAX_TILE_COUNT).map((photoId) => (
            <View key={photoId} style={{ width }}>
              <ResultTile photoId={photoId} section={section} style={styles.tile} />
            </View>
          ))}
          {photoIds.length > MAX_TILE_COUNT && (
            <Touchable
              aria-label={`${t('results.seeAll')}, ${title}`}
              onPress={openGrid}
              style={[styles.tile, styles.lastTile, { width }]}
            >
              <Icon name="grid-outline" />
              <Text variant="small" weight="medium" align="center">
                {t('results.seeAll')}
              </Text>
            </Touchable>
          )}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  titleButton: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: SIZES.touchTarget,
  },
  title: { flexShrink: 1 },
  emptyMessage: { marginTop: -SPACING.sm },
  strip: { marginHorizontal: -SCREEN_MARGIN },
  tiles: { gap: TILE_GAP, paddingHorizontal: SCREEN_MARGIN },
  tile: { borderRadius: RADII.tile },
  lastTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    backgroundColor: colors.fill,
  },
}));
