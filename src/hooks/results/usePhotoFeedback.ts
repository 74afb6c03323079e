import { useCallback } from 'react';

import type { SqlReader } from '@/database/database';
import { listProjectNotes, type ProjectNote } from '@/database/noteRepository';
import { listPhotoVotes, type ReviewerVote } from '@/database/photoVoteRepository';

import type { LoadState } from '../loadState';
import { useLiveQuery } from '../useLiveQuery';
import { useProjectState } from '../useProjectStore';

interface PhotoFeedback {
  votes: ReviewerVote[];
  notes: ProjectNote[];
}

export function usePhotoFeedback(photoId: string): LoadState<PhotoFeedback> {
  const projectId = useProjectState((state) => state.project.id);
  const loadFeedback = useCallback(
    async (reader: SqlReader) => {
      const votes = await listPhotoVotes(reader, photoId);
      const projectNotes = await listProjectNotes(reader, projectId);
      return { votes, notes: projectNotes.filter((note) => note.photoId === photoId) };
    },
    [projectId, photoId],
  );
  return useLiveQuery(loadFeedback);
}
