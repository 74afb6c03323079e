import type { Translations } from '../../messageTypes';

export const reviewMessages: Translations['review'] = {
  decision: { keep: 'Behalten', skip: 'Ausgelassen', undecided: 'Offen' },
  photoLabel: 'Foto %{position}, %{decision}',
  tally: '%{keepCount} für Behalten, %{skipCount} für Auslassen',
  asset: {
    missing: {
      title: 'Original fehlt',
      message: 'Es ist nicht mehr in deiner Mediathek. Stimmen und Notizen bleiben erhalten.',
    },
    inCloud: {
      title: 'Noch in iCloud',
      message: 'Verbinde dich mit dem Internet, um dieses Foto zu laden.',
    },
    unreadable: {
      title: 'Foto lässt sich nicht öffnen',
      message: 'Die Datei ist beschädigt oder hat ein Format, das dieses Handy nicht kennt.',
    },
    noAccess: {
      title: 'Kein Zugriff auf deine Fotos',
      message: 'Nichts ist verloren. Erlaube den Zugriff, um sie wieder zu sehen.',
    },
    notAllowed: {
      title: 'Kein Zugriff auf dieses Foto',
      message: 'Es gehört nicht zu den freigegebenen Fotos oder wurde gelöscht.',
    },
    downloading: 'Wird aus iCloud geladen …',
    allowAccess: 'Zugriff erlauben',
    choosePhotos: 'Mehr Fotos freigeben',
  },
  pager: {
    label: 'Foto %{position} von %{total}, %{decision}',
    showPhoto: 'Foto %{position} anzeigen',
    nextPhoto: 'Nächstes Foto',
    previousPhoto: 'Vorheriges Foto',
    enterFullScreen: 'Im Vollbild ansehen',
    exitFullScreen: 'Vollbild beenden',
  },
  tutorial: {
    keep: 'Rechts wischen:\nbehalten',
    skip: 'Links wischen:\nauslassen',
    message: 'Auslassen löscht kein Foto.\nZwei Finger zoomen, Tippen zeigt Vollbild.',
    dismiss: 'Verstanden',
  },
  position: '%{position} von %{total}',
  keptCount: { one: '%{count} behalten', other: '%{count} behalten' },
  keptOfTarget: '%{keptCount} von %{targetCount} behalten',
  openGrid: 'Raster anzeigen',
  saveFailed:
    'Die Änderung wurde nicht gespeichert. Prüfe den Speicherplatz und versuche es noch einmal.',
  notFound: {
    title: 'Projekt nicht gefunden',
    message: 'Vielleicht wurde es von diesem Handy gelöscht.',
    action: 'Zurück zu den Projekten',
  },
  chips: {
    blurry: 'Unscharf',
    faces: { one: '%{count} Gesicht', other: '%{count} Gesichter' },
    similar: { one: '%{count} ähnliches', other: '%{count} ähnliche' },
    notes: { one: '%{count} Notiz', other: '%{count} Notizen' },
  },
  toolbar: {
    aiReview: 'KI-Prüfung',
    share: 'Teilen',
    results: 'Ergebnis',
    notes: 'Notizen',
    export: 'Export',
  },
  filterLabel: 'Fotos filtern',
  filters: {
    all: 'Alle',
    undecided: 'Offen',
    kept: 'Behalten',
    skipped: 'Ausgelassen',
    blurry: 'Unscharf',
    similar: 'Ähnliche',
    hasNotes: 'Mit Notizen',
  },
  empty: {
    all: { title: 'Noch keine Fotos', message: 'Füge zum Start Fotos aus deiner Mediathek hinzu.' },
    undecided: { title: 'Nichts mehr offen', message: 'Jedes Foto ist behalten oder ausgelassen.' },
    kept: { title: 'Noch nichts behalten', message: 'Wische Fotos, die du magst, nach rechts.' },
    skipped: {
      title: 'Noch nichts ausgelassen',
      message: 'Wische nach links, um ein Foto auszulassen. Es bleibt in deiner Mediathek.',
    },
    blurry: {
      title: 'Nichts als unscharf markiert',
      message: 'Die KI-Prüfung markiert unscharfe und verwackelte Fotos.',
    },
    similar: {
      title: 'Keine ähnlichen Fotos',
      message: 'Die KI-Prüfung gruppiert Serien, damit du das beste Foto wählen kannst.',
    },
    hasNotes: {
      title: 'Noch keine Notizen',
      message: 'Eingeladene können zu jedem Foto Notizen schreiben.',
    },
  },
  actions: {
    addPhotos: 'Fotos hinzufügen',
    showAll: 'Alle Fotos anzeigen',
    runAiReview: 'KI-Prüfung starten',
    invitePeople: 'Zum Abstimmen einladen',
    seeResults: 'Ergebnis ansehen',
    reviewUndecided: {
      one: '%{count} offenes Foto ansehen',
      other: '%{count} offene Fotos ansehen',
    },
  },
  summary: {
    completeTitle: 'Alles entschieden',
    endTitle: 'Das war das letzte',
    overTarget: {
      one: 'Das ist %{count} mehr als dein Ziel von %{targetCount}.',
      other: 'Das sind %{count} mehr als dein Ziel von %{targetCount}.',
    },
    underTarget: {
      one: 'Es ist noch Platz für %{count} Foto.',
      other: 'Es ist noch Platz für %{count} Fotos.',
    },
    onTarget: 'Genau dein Ziel.',
  },
  grid: {
    select: 'Auswählen',
    selectedCount: { one: '%{count} ausgewählt', other: '%{count} ausgewählt' },
    selectAll: 'Alle',
    deselectAll: 'Keine',
    selectScene: 'Szene wählen',
    deselectScene: 'Abwählen',
    undated: 'Ohne Datum',
    clear: 'Entscheidungen zurücksetzen',
    applied: {
      keep: { one: '%{count} Foto behalten', other: '%{count} Fotos behalten' },
      skip: { one: '%{count} Foto ausgelassen', other: '%{count} Fotos ausgelassen' },
      undecided: {
        one: '%{count} Entscheidung zurückgesetzt',
        other: '%{count} Entscheidungen zurückgesetzt',
      },
    },
  },
};
