import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { PhotoFrame } from '@/components/photo/PhotoFrame';
import { Row, RowGroup, Sheet, Text } from '@/components/ui';
import type { RunPhoto } from '@/database/historyRunRepository';
import { usePhotoLabel } from '@/hooks/photo/usePhotoLabel';
import { usePhoto } from '@/hooks/useProjectStore';
import { useTranslation } from '@/i18n';
import type { PhotoRun } from '@/services/history/runDetails';

const PHOTO_HEIGHT_FRACTION = 0.42;

interface RunPhotoSheetProps {
  isOpen: boolean;
  type: PhotoRun['type'];
  photo: RunPhoto;
  onClose: () => void;
}

export function RunPhotoSheet({ isOpen, type, photo, onClose }: RunPhotoSheetProps): ReactNode {
  const { t, formatDay, formatTime } = useTranslation();
  const { photoId, outcome, at, currentValue } = photo;
  const title = usePhotoLabel(photoId);
  const { filename } = usePhoto(photoId);
  const maxHeight = useWindowDimensions().height * PHOTO_HEIGHT_FRACTION;
  const currentLabel = t(
    currentValue ? `history.${type}.outcomes.${currentValue}` : `history.${type}.none`,
  );

  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <PhotoFrame photoId={photoId} maxHeight={maxHeight} />
      <RowGroup footnote={filename}>
        <Row
          label={`${formatDay(at)} · ${formatTime(at)}`}
          trailing={<Text weight="semibold">{t(`history.${type}.outcomes.${outcome}`)}</Text>}
        />
        <Row
          label={t('history.run.now')}
          trailing={<Text weight="semibold">{currentLabel}</Text>}
        />
      </RowGroup>
    </Sheet>
  );
}
