import type { ReactNode } from 'react';

import type { ProjectNote } from '@/database/noteRepository';
import { useTranslation } from '@/i18n';

import { NoteRow } from './NoteRow';

interface HostNoteListProps {
  notes: readonly ProjectNote[];
  onDeleteNote: (noteId: string) => void;
}

export function HostNoteList({ notes, onDeleteNote }: HostNoteListProps): ReactNode {
  const { t } = useTranslation();
  return notes.map((note) => (
    <NoteRow
      key={note.id}
      authorName={note.authorName ?? t('notes.you')}
      text={note.text}
      createdAt={note.createdAt}
      deliveryStatus={note.deliveryStatus}
      onDelete={() => onDeleteNote(note.id)}
    />
  ));
}
