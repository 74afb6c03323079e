import { isBlurry } from '@shortroll/analysis';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui';
import type { Photo } from '@/database/photoRepository';
import { useOpenProjectRoute } from '@/hooks/review/useOpenProjectRoute';
import { useTranslation } from '@/i18n';

import { DetailChipButton } from './DetailChipButton';

export function HintChips({
  photo,
}: {
  photo: Pick<Photo, 'hint' | 'notCheckedCause'>;
}): ReactNode {
  const { t } = useTranslation();
  const openRoute = useOpenProjectRoute();
  if (photo.notCheckedCause) {
    const cause = t(`hints.notChecked.causes.${photo.notCheckedCause}`);
    return <Badge label={t('hints.notChecked.chip', { cause })} icon="eye-off-outline" />;
  }
  if (photo.hint === null) {
    return null;
  }
  const { blurScore, faceCount, similarGroup, similarGroupSize } = photo.hint;
  const similarLabel = t('review.chips.similar', { count: similarGroupSize });

  return (
    <>
      {isBlurry(blurScore) && (
        <Badge label={t('review.chips.blurry')} tone="warning" icon="water-outline" />
      )}
      {faceCount > 0 && (
        <Badge label={t('review.chips.faces', { count: faceCount })} icon="happy-outline" />
      )}
      {similarGroup !== null && (
        <DetailChipButton
          label={similarLabel}
          onPress={() => openRoute('compare', { group: similarGroup })}
        >
          <Badge label={similarLabel} icon="copy-outline" />
        </DetailChipButton>
      )}
    </>
  );
}
