import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '@/components/ui';
import { useSelectionActions } from '@/hooks/library/useSelectionActions';
import { useServices } from '@/hooks/useServices';
import { formatDayRange, useTranslation } from '@/i18n';
import type { LibraryFilter } from '@/services/projects/libraryLoader';
import type { PhotoPicker } from '@/services/projects/photoPicker';
import { SPACING } from '@/theme';

import { AlbumSheet } from './AlbumSheet';
import { DateRangeSheet } from './DateRangeSheet';

interface LibraryFilterBarProps {
  picker: PhotoPicker;
  isLimited: boolean;
}

export function LibraryFilterBar({ picker, isLimited }: LibraryFilterBarProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const { hasSystemPicker } = useServices().platform.photoLibrary;
  const { album, dayRange } = useStore(picker.loader.store, (state) => state.filter);
  const latestCaptureTime = useStore(
    picker.loader.store,
    ({ assets }) => assets[0]?.takenAt ?? null,
  );
  const { searchPhotos } = useSelectionActions(picker);
  const [openSheet, setOpenSheet] = useState<'albums' | 'dates' | null>(null);

  function applyFilter(changes: Partial<LibraryFilter>): void {
    setOpenSheet(null);
    void picker.loader.updateFilter(changes);
  }

  return (
    <>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
        <Chip
          label={album?.title ?? t('library.recents')}
          trailingIcon="chevron-down"
          isSelected
          onPress={() => setOpenSheet('albums')}
        />
        <Chip
          label={dayRange ? formatDayRange(translator, dayRange) : t('library.dates')}
          isSelected={dayRange !== null}
          onPress={() => setOpenSheet('dates')}
        />
        {hasSystemPicker && <Chip label={t('library.searchPhotos')} onPress={searchPhotos} />}
      </ScrollView>
      <AlbumSheet
        isOpen={openSheet === 'albums'}
        selectedAlbum={album}
        isLimited={isLimited}
        onSelect={(selectedAlbum) => applyFilter({ album: selectedAlbum })}
        onClose={() => setOpenSheet(null)}
      />
      <DateRangeSheet
        isOpen={openSheet === 'dates'}
        appliedRange={dayRange}
        latestCaptureTime={latestCaptureTime}
        onApply={(range) => applyFilter({ dayRange: range })}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
