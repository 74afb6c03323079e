import type { Translations } from '../../messageTypes';

export const projectsMessages: Translations['projects'] = {
  joinReview: 'Beitreten',
  offlineRefresh:
    'Du bist offline. Abstimmungen werden aktualisiert, sobald du wieder verbunden bist.',
  empty: {
    title: 'Noch keine Projekte',
    message: 'Wähle die Fotos eines Events, wische sie durch und finde mit anderen die besten.',
  },
  status: {
    local: 'Nur auf diesem Handy',
    uploading: 'Wird hochgeladen',
    interrupted: 'Upload unterbrochen',
    shared: 'Abstimmung offen',
    reviewing: { one: '%{count} stimmt ab', other: '%{count} stimmen ab' },
    joined: 'Beigetreten',
    closed: 'Abstimmung beendet',
  },
  counts: {
    kept: { one: '%{count} behalten', other: '%{count} behalten' },
    skipped: { one: '%{count} ausgelassen', other: '%{count} ausgelassen' },
    undecided: { one: '%{count} offen', other: '%{count} offen' },
    progress: '%{percent} entschieden',
  },
  menu: {
    open: 'Optionen für %{title}',
    rename: 'Umbenennen',
    delete: 'Projekt löschen',
    remove: 'Von diesem Handy entfernen',
  },
  titleField: { label: 'Titel', placeholder: 'Hochzeit, Geburtstag, Reise …' },
  renameTitle: 'Projekt umbenennen',
  deletion: {
    title: '„%{title}“ löschen?',
    localMessage:
      'Deine Entscheidungen in diesem Projekt gehen verloren. Deine Fotos bleiben in der Mediathek.',
    sharedMessage:
      'Deine Entscheidungen, der Link und alle Vorschauen, Stimmen und Notizen werden für alle gelöscht. Deine Fotos bleiben in der Mediathek.',
    done: 'Projekt gelöscht',
    pendingTitle: {
      one: 'Cloud-Löschung ausstehend',
      other: '%{count} Cloud-Löschungen ausstehend',
    },
    pendingMessage:
      'Die Vorschauen bleiben sichtbar, bis dieses Handy Shortroll erreicht. Wir versuchen es weiter.',
    signInMessage:
      'Die Vorschauen bleiben sichtbar, bis du dich mit dem Konto anmeldest, das sie geteilt hat.',
    signIn: 'Anmelden',
  },
  removal: {
    title: '„%{title}“ entfernen?',
    message:
      'Die Abstimmung wird nur von diesem Handy entfernt. Der Host behält deine gesendeten Stimmen und Notizen.',
    unsentWarning: {
      one: '%{count} nicht gesendete Stimme oder Notiz geht verloren.',
      other: '%{count} nicht gesendete Stimmen und Notizen gehen verloren.',
    },
    confirm: 'Entfernen',
    done: 'Abstimmung entfernt',
  },
  unsent: {
    title: {
      one: '%{count} Stimme oder Notiz nicht gesendet',
      other: '%{count} Stimmen und Notizen nicht gesendet',
    },
    message:
      'Alles ist auf diesem Handy gespeichert und wird gesendet, sobald die Verbindung steht.',
  },
  create: {
    prompt: 'Fotos auswählen',
    confirm: { one: 'Mit %{count} Foto starten', other: 'Mit %{count} Fotos starten' },
  },
  addPhotos: {
    title: 'Fotos hinzufügen',
    prompt: 'Fotos auswählen',
    confirm: { one: '%{count} Foto hinzufügen', other: '%{count} Fotos hinzufügen' },
    done: { one: '%{count} Foto hinzugefügt', other: '%{count} Fotos hinzugefügt' },
    fullTitle: 'Dieses Projekt ist voll',
    fullMessage:
      'Ein Projekt fasst bis zu %{limit} Fotos. Starte für die übrigen ein neues Projekt.',
  },
};
