export interface PhotoSection {
  key: string;
  photoIds: readonly string[];
}

export type GridRow<Section> =
  | { type: 'header'; key: string; section: Section }
  | { type: 'photos'; key: string; photoIds: readonly string[] };

export const GRID_COLUMN_COUNT = 3;

export function buildGridRows<Section extends PhotoSection>(
  sections: readonly Section[],
  hasHeaders: boolean,
): GridRow<Section>[] {
  const rows: GridRow<Section>[] = [];
  for (const section of sections) {
    if (hasHeaders) {
      rows.push({ type: 'header', key: section.key, section });
    }
    for (let offset = 0; offset < section.photoIds.length; offset += GRID_COLUMN_COUNT) {
      const photoIds = section.photoIds.slice(offset, offset + GRID_COLUMN_COUNT);
      rows.push({ type: 'photos', key: `${section.key}:${offset}`, photoIds });
    }
  }
  return rows;
}

/** Returns the index of the row above the one that contains `photoId`, or undefined for the top. */
export function findInitialRowIndex(
  rows: readonly GridRow<unknown>[],
  photoId: string,
): number | undefined {
  const rowIndex = rows.findIndex((row) => row.type === 'photos' && row.photoIds.includes(photoId));
  return rowIndex > 2 ? rowIndex - 1 : undefined;
}
