export const notesMessages = {
  title: 'Notes',
  noteCount: { one: '%{count} note', other: '%{count} notes' },
  you: 'You',
  reply: 'Reply',
  photoNumber: 'Photo %{number}',
  inputLabel: 'Add a note',
  send: 'Send note',
  delivery: { unsent: 'Waiting to send', rejected: 'Not sent. Only you can see it.' },
  deletion: {
    label: 'Delete note by %{name}',
    title: 'Delete this note?',
    message: 'It disappears for everyone in the review.',
  },
  discard: {
    title: 'Discard your note?',
    message: 'You haven’t sent it yet.',
    confirm: 'Discard',
    cancel: 'Keep writing',
  },
  empty: {
    title: 'No notes yet',
    message: 'When reviewers write about a photo, their notes appear here within seconds.',
    action: 'Manage sharing',
    photoMessage: 'No notes on this photo yet.',
  },
  notShared: {
    title: 'Not shared yet',
    message:
      'Share this project, and the people you invite can vote and leave notes on each photo.',
    action: 'Share this project',
    photoMessage: 'You can write notes while this photo is in an open review.',
  },
  offline: 'You’re offline. Notes sync when you reconnect.',
};
