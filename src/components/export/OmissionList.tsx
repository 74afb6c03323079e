import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PhotoThumbnail } from '@/components/photo/PhotoThumbnail';
import { Row, RowGroup } from '@/components/ui';
import { usePhotoLabel } from '@/hooks/photo/usePhotoLabel';
import { useTranslation } from '@/i18n';
import {
  OMISSION_REASONS,
  type ExportPhoto,
  type Omission,
  type OmissionReason,
} from '@/services/export/exportJob';
import { SIZES } from '@/theme';

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_INCREMENT = 50;

function OmittedPhotoRow({ photo }: { photo: ExportPhoto }): ReactNode {
  const description = usePhotoLabel(photo.id);
  return (
    <Row
      label={photo.filename}
      description={description}
      leading={<PhotoThumbnail photoId={photo.id} style={styles.thumbnail} />}
    />
  );
}

function ReasonGroup({
  reason,
  omissions,
}: {
  reason: OmissionReason;
  omissions: Omission[];
}): ReactNode {
  const { t, formatNumber } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (omissions.length === 0) {
    return null;
  }
  return (
    <RowGroup
      title={t(`export.omissions.${reason}.title`)}
      footnote={t(`export.omissions.${reason}.advice`)}
    >
      {omissions.slice(0, rowCount).map(({ photo }) => (
        <OmittedPhotoRow key={photo.id} photo={photo} />
      ))}
      {omissions.length > rowCount && (
        <Row
          label={t('export.omissions.showMore')}
          value={formatNumber(omissions.length - rowCount)}
          icon="chevron-down"
          onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
        />
      )}
    </RowGroup>
  );
}

export function OmissionList({ omissions }: { omissions: Omission[] }): ReactNode {
  return OMISSION_REASONS.map((reason) => (
    <ReasonGroup
      key={reason}
      reason={reason}
      omissions={omissions.filter((omission) => omission.reason === reason)}
    />
  ));
}

const styles = StyleSheet.create({ thumbnail: { width: SIZES.touchTarget } });
