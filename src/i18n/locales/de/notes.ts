import type { Translations } from '../../messageTypes';

export const notesMessages: Translations['notes'] = {
  title: 'Notizen',
  noteCount: { one: '%{count} Notiz', other: '%{count} Notizen' },
  you: 'Du',
  reply: 'Antworten',
  photoNumber: 'Foto %{number}',
  inputLabel: 'Notiz hinzufügen',
  send: 'Notiz senden',
  delivery: { unsent: 'Wird später gesendet', rejected: 'Nicht gesendet. Nur du siehst sie.' },
  deletion: {
    label: 'Notiz von %{name} löschen',
    title: 'Diese Notiz löschen?',
    message: 'Sie verschwindet für alle in der Abstimmung.',
  },
  discard: {
    title: 'Notiz verwerfen?',
    message: 'Du hast sie noch nicht gesendet.',
    confirm: 'Verwerfen',
    cancel: 'Weiterschreiben',
  },
  empty: {
    title: 'Noch keine Notizen',
    message: 'Wenn jemand etwas zu einem Foto schreibt, erscheint die Notiz hier in Sekunden.',
    action: 'Abstimmung verwalten',
    photoMessage: 'Noch keine Notizen zu diesem Foto.',
  },
  notShared: {
    title: 'Noch nicht geteilt',
    message:
      'Teile dieses Projekt, dann können Eingeladene abstimmen und zu jedem Foto Notizen schreiben.',
    action: 'Projekt teilen',
    photoMessage:
      'Du kannst Notizen schreiben, solange dieses Foto in einer offenen Abstimmung ist.',
  },
  offline: 'Du bist offline. Notizen werden synchronisiert, sobald du wieder online bist.',
};
