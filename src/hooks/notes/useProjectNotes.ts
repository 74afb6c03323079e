import { useCallback } from 'react';

import type { SqlReader } from '@/database/database';
import { listProjectNotes, type ProjectNote } from '@/database/noteRepository';
import { listSharedPhotoIds } from '@/database/sharedPhotoRepository';
import { findShare, type Share } from '@/database/shareRepository';

import type { LoadState } from '../loadState';
import { useLiveQuery } from '../useLiveQuery';

export interface NoteThread {
  photoId: string;
  notes: ProjectNote[];
}

export interface ProjectNotes {
  share: Share | null;
  sharedPhotoIds: string[];
  /** One for each photo that has notes, in project order. */
  threads: NoteThread[];
}

function groupByPhoto(notes: readonly ProjectNote[]): NoteThread[] {
  const threads: NoteThread[] = [];
  for (const note of notes) {
    const lastThread = threads.at(-1);
    if (lastThread?.photoId === note.photoId) {
      lastThread.notes.push(note);
    } else {
      threads.push({ photoId: note.photoId, notes: [note] });
    }
  }
  return threads;
}

async function loadProjectNotes(reader: SqlReader, projectId: string): Promise<ProjectNotes> {
  return {
    share: await findShare(reader, projectId),
    sharedPhotoIds: await listSharedPhotoIds(reader, projectId, ['uploaded']),
    threads: groupByPhoto(await listProjectNotes(reader, projectId)),
  };
}

export function useProjectNotes(projectId: string): LoadState<ProjectNotes> {
  return useLiveQuery(
    useCallback((reader: SqlReader) => loadProjectNotes(reader, projectId), [projectId]),
  );
}
