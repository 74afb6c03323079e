import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { GridSectionHeader } from '@/components/photo/GridSectionHeader';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useTranslation } from '@/i18n';
import type { LibraryDay } from '@/services/projects/libraryDays';
import type { PhotoPicker } from '@/services/projects/photoPicker';

interface LibraryDayHeaderProps {
  picker: PhotoPicker;
  day: LibraryDay;
}

export function LibraryDayHeader({ picker, day }: LibraryDayHeaderProps): ReactNode {
  const { t, formatDay } = useTranslation();
  const command = useStore(picker.selection.store, () => picker.getDayCommand(day));
  const { runAction: runCommand } = useAsyncAction(() =>
    command === 'selectDay' ? picker.selectDay(day) : picker.deselectDay(day),
  );
  const photoCount = day.assets.length;

  return (
    <GridSectionHeader
      title={day.startTime === null ? t('library.undated') : formatDay(day.startTime)}
      detail={
        day.isComplete
          ? t('common.photoCount', { count: photoCount })
          : t('library.partialPhotoCount', { photoCount })
      }
      action={command ? { label: t(`library.${command}`), onPress: runCommand } : undefined}
    />
  );
}
