import { useMemo, useState, type ReactNode } from 'react';

import { TallyPill } from '@/components/photo/TallyPill';
import { PhotoVotesSheet } from '@/components/results/PhotoVotesSheet';
import type { Photo } from '@/database/photoRepository';
import { useTranslation } from '@/i18n';
import { countVotes } from '@/services/results/classification';

import { DetailChipButton } from './DetailChipButton';

export function PhotoTally({
  photo,
}: {
  photo: Pick<Photo, 'id' | 'keepVoteCount' | 'skipVoteCount'>;
}): ReactNode {
  const { t } = useTranslation();
  const [sheetPhotoId, setSheetPhotoId] = useState<string | null>(null);
  const votesSheet = useMemo(
    () => <PhotoVotesSheet photoId={sheetPhotoId} onClose={() => setSheetPhotoId(null)} />,
    [sheetPhotoId],
  );
  const counts = { keepCount: photo.keepVoteCount, skipCount: photo.skipVoteCount };
  if (countVotes(photo) === 0 && sheetPhotoId === null) {
    return null;
  }

  return (
    <>
      <DetailChipButton
        label={`${t('results.votes.ratio', counts)}, ${t('results.votes.open')}`}
        onPress={() => setSheetPhotoId(photo.id)}
      >
        <TallyPill {...counts} background="fill" />
      </DetailChipButton>
      {votesSheet}
    </>
  );
}
