import type { Translations } from '../../messageTypes';

export const commonMessages: Translations['common'] = {
  back: 'Zurück',
  close: 'Schließen',
  cancel: 'Abbrechen',
  done: 'Fertig',
  save: 'Speichern',
  delete: 'Löschen',
  undo: 'Rückgängig',
  retry: 'Erneut versuchen',
  keep: 'Behalten',
  skip: 'Auslassen',
  loading: 'Wird geladen',
  photoCount: { one: '%{count} Foto', other: '%{count} Fotos' },
  tabs: {
    projects: 'Projekte',
    history: 'Verlauf',
    settings: 'Einstellungen',
    newProject: 'Neues Projekt',
  },
  today: 'Heute',
  yesterday: 'Gestern',
  justNow: 'gerade eben',
  timeAgo: {
    minutes: { one: 'vor %{count} Min.', other: 'vor %{count} Min.' },
    hours: { one: 'vor %{count} Stunde', other: 'vor %{count} Stunden' },
    days: { one: 'vor %{count} Tag', other: 'vor %{count} Tagen' },
  },
  timeUntil: {
    minutes: { one: 'in %{count} Minute', other: 'in %{count} Minuten' },
    hours: { one: 'in %{count} Stunde', other: 'in %{count} Stunden' },
    days: { one: 'in %{count} Tag', other: 'in %{count} Tagen' },
  },
  duration: {
    seconds: { one: '%{count} Sekunde', other: '%{count} Sekunden' },
    minutes: { one: '%{count} Minute', other: '%{count} Minuten' },
    hours: { one: '%{count} Stunde', other: '%{count} Stunden' },
    days: { one: '%{count} Tag', other: '%{count} Tage' },
  },
  originalsStay: 'Deine Originale bleiben auf diesem Handy',
  discardChanges: {
    title: 'Änderungen verwerfen?',
    message: 'Sie sind noch nicht gespeichert.',
    confirm: 'Verwerfen',
    cancel: 'Weiter bearbeiten',
  },
};
