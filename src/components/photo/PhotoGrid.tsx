import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  buildGridRows,
  findInitialRowIndex,
  GRID_COLUMN_COUNT,
  type GridRow,
  type PhotoSection,
} from './gridRows';

const TILE_GAP = 2;

type ListProps = Pick<
  FlashListProps<unknown>,
  | 'onEndReached'
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
  | 'keyboardDismissMode'
  | 'contentContainerStyle'
>;

interface PhotoGridProps<Section> extends ListProps {
  sections: readonly Section[];
  /** The list recycles tiles, so they must have no `key`. */
  renderTile: (photoId: string) => ReactNode;
  renderHeader?: (section: Section) => ReactNode;
  initialPhotoId?: string | null;
}

/** A virtualised grid. Its rows render again only when `sections` or a render function changes. */
export function PhotoGrid<Section extends PhotoSection>({
  sections,
  renderTile,
  renderHeader,
  initialPhotoId,
  ...listProps
}: PhotoGridProps<Section>): ReactNode {
  const hasHeaders = renderHeader !== undefined;
  const rows = useMemo(() => buildGridRows(sections, hasHeaders), [sections, hasHeaders]);
  const [initialRowIndex] = useState(() =>
    initialPhotoId ? findInitialRowIndex(rows, initialPhotoId) : undefined,
  );

  const renderRow = useCallback(
    ({ item: row }: { item: GridRow<Section> }) => {
      if (row.type === 'header') {
        return <>{renderHeader?.(row.section)}</>;
      }
      const cells = Array.from({ length: GRID_COLUMN_COUNT }, (_, index) => row.photoIds[index]);
      return (
        <View style={styles.row}>
          {cells.map((photoId, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {photoId !== undefined && renderTile(photoId)}
            </View>
          ))}
        </View>
      );
    },
    [renderHeader, renderTile],
  );

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      initialScrollIndex={initialRowIndex}
      onEndReachedThreshold={2}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP },
  cell: { flex: 1 },
});
