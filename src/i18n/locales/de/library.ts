import type { Translations } from '../../messageTypes';

export const libraryMessages: Translations['library'] = {
  recents: 'Neueste',
  albums: 'Alben',
  noAlbums: 'Auf diesem Handy gibt es keine weiteren Alben.',
  limitedAlbums: 'Erlaube in den Einstellungen den vollen Fotozugriff, um alle Alben zu sehen.',
  dates: 'Zeitraum',
  searchPhotos: 'Fotos suchen',
  selectAll: 'Alle',
  clearSelection: 'Keine',
  selectionCleared: 'Auswahl aufgehoben',
  selectDay: 'Tag wählen',
  deselectDay: 'Abwählen',
  undated: 'Ohne Datum',
  partialPhotoCount: '%{photoCount}+ Fotos',
  alreadyAdded: 'Dabei',
  pageFailed: 'Weitere Fotos konnten nicht geladen werden.',
  unidentifiedPhotos: {
    one: '%{count} Foto wurde nicht hinzugefügt. Gib es für Shortroll frei und versuche es erneut.',
    other:
      '%{count} Fotos wurden nicht hinzugefügt. Gib sie für Shortroll frei und versuche es erneut.',
  },
  limit: {
    title: 'Limit erreicht',
    message: 'Ein Projekt fasst %{limit} Fotos. Wähle für weitere einige ab.',
  },
  permission: {
    requestTitle: 'Wähle aus deinen Fotos',
    requestMessage:
      'Shortroll braucht Zugriff, um deine Mediathek zu zeigen. Deine Originale werden nie geändert, gelöscht oder hochgeladen.',
    request: 'Weiter',
    deniedTitle: 'Kein Zugriff auf Fotos',
    deniedMessage:
      'Für eine Auswahl muss Shortroll deine Fotos sehen. Erlaube den Zugriff in den Einstellungen und komm dann zurück.',
    openSettings: 'Einstellungen öffnen',
    limitedMessage: 'Du siehst nur freigegebene Fotos.',
    manageSelection: 'Mehr Fotos freigeben',
  },
  empty: {
    libraryTitle: 'Keine Fotos auf diesem Handy',
    libraryMessage: 'Mach oder speichere ein paar Fotos, dann erscheinen sie hier.',
    limitedTitle: 'Keine Fotos freigegeben',
    limitedMessage: 'Wähle, welche Fotos Shortroll sehen darf, dann erscheinen sie hier.',
    filterTitle: 'Hier gibt es keine Fotos',
    filterMessage: 'Probiere ein anderes Album oder einen anderen Zeitraum.',
    clearFilter: 'Alle Fotos anzeigen',
  },
  calendar: {
    instruction: 'Tippe auf den ersten und den letzten Tag.',
    previousMonth: 'Vorheriger Monat',
    nextMonth: 'Nächster Monat',
    previousYear: 'Vorheriges Jahr',
    nextYear: 'Nächstes Jahr',
    apply: 'Fotos anzeigen',
    presets: {
      anyDate: 'Beliebig',
      today: 'Heute',
      yesterday: 'Gestern',
      lastWeekend: 'Letztes Wochenende',
      last7Days: 'Letzte 7 Tage',
      last30Days: 'Letzte 30 Tage',
    },
  },
  discard: {
    title: 'Auswahl verwerfen?',
    message:
      'Was du hier gewählt hast, wird nicht gespeichert. Deine Fotos bleiben in der Mediathek.',
    confirm: 'Verwerfen',
    cancel: 'Weiter auswählen',
  },
};
