import type { Share } from '@/database/shareRepository';
import type { Translate } from '@/i18n';

interface RoundDescription {
  /** The heading of the reviewer list. */
  title: string;
  /** The number of photos that each reviewer is asked about. */
  photoCount: number;
}

export function describeRound(
  t: Translate,
  { roundNumber, roundPhotoIds }: Share,
  sharedPhotoCount: number,
): RoundDescription {
  return roundNumber === 1
    ? { title: t('share.reviewers.title'), photoCount: sharedPhotoCount }
    : { title: t('share.reviewers.roundTitle', { roundNumber }), photoCount: roundPhotoIds.length };
}
