import type { ReactNode } from 'react';

import { TallyPill } from '@/components/photo/TallyPill';
import type { Photo } from '@/database/photoRepository';

export function PhotoTally({ photo }: { photo: Photo }): ReactNode {
  const { keepVoteCount, skipVoteCount } = photo;
  if (keepVoteCount + skipVoteCount === 0) {
    return null;
  }
  return <TallyPill keepCount={keepVoteCount} skipCount={skipVoteCount} background="fill" />;
}
