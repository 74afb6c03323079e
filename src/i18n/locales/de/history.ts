import type { Translations } from '../../messageTypes';

export const historyMessages: Translations['history'] = {
  chooseProject: 'Projekt wählen',
  filterLabel: 'Anzeigen',
  filters: {
    all: 'Alle',
    decision: 'Entscheidungen',
    vote: 'Stimmen',
    ai_run: 'KI-Prüfungen',
    export: 'Exporte',
  },
  empty: {
    noProjects: {
      title: 'Noch kein Verlauf',
      message:
        'Starte ein Projekt. Dann erscheinen hier Entscheidungen, Stimmen, KI-Prüfungen und Exporte.',
    },
    all: {
      title: 'Noch nichts passiert',
      message: 'Behalte ein Foto oder lass es aus, dann beginnt hier der Verlauf.',
      action: 'Fotos durchsehen',
    },
    decision: {
      title: 'Noch nichts entschieden',
      message: 'Hier erscheinen die Fotos, die du behältst und auslässt.',
      action: 'Fotos durchsehen',
    },
    vote: {
      title: 'Noch keine Stimmen',
      message: 'Lade Leute ein und sieh, wer wann wie abgestimmt hat.',
      action: 'Leute einladen',
    },
    ai_run: {
      title: 'Noch keine KI-Prüfung',
      message: 'Sie findet unscharfe Fotos und ähnliche Aufnahmen.',
      action: 'KI-Prüfung öffnen',
    },
    export: {
      title: 'Noch keine Exporte',
      message: 'Hier stehen alle Alben, ZIPs und CSVs, die du erstellst.',
      action: 'Export öffnen',
    },
  },
  decision: {
    keptAndSkipped: '%{keep} behalten, %{skip} ausgelassen',
    title: {
      keep: { one: '%{count} Foto behalten', other: '%{count} Fotos behalten' },
      skip: { one: '%{count} Foto ausgelassen', other: '%{count} Fotos ausgelassen' },
      undone: {
        one: '%{count} Entscheidung widerrufen',
        other: '%{count} Entscheidungen widerrufen',
      },
      withdrawn: {
        one: '%{count} Entscheidung entfernt',
        other: '%{count} Entscheidungen entfernt',
      },
    },
    counts: { undone: '%{photoCount} widerrufen', withdrawn: '%{photoCount} wieder offen' },
    outcomes: {
      keep: 'Behalten',
      skip: 'Ausgelassen',
      undone: 'Widerrufen',
      withdrawn: 'Wieder offen',
    },
    none: 'Offen',
  },
  vote: {
    title: {
      one: '%{name} hat %{count} Foto bewertet',
      other: '%{name} hat %{count} Fotos bewertet',
    },
    withdrawnTitle: {
      one: '%{name} hat %{count} Stimme zurückgezogen',
      other: '%{name} hat %{count} Stimmen zurückgezogen',
    },
    round: 'Runde %{roundNumber}',
    withdrawnCount: '%{photoCount} zurückgezogen',
    outcomes: {
      keep: 'Für Behalten',
      skip: 'Für Auslassen',
      undone: 'Widerrufen',
      withdrawn: 'Zurückgezogen',
    },
    none: 'Keine Stimme',
  },
  aiRun: {
    device: 'KI-Prüfung auf dem Handy',
    cloud: 'KI-Prüfung in der Cloud',
    blurryCount: { one: '%{count} unscharf', other: '%{count} unscharf' },
    groupCount: { one: '%{count} Serie', other: '%{count} Serien' },
  },
  export: {
    album: 'Album gespeichert',
    zip: 'ZIP exportiert',
    csv: 'CSV exportiert',
    omittedCount: '%{photoCount} nicht dabei',
  },
  run: {
    changed: 'Geändert',
    now: 'Jetzt',
    notFoundTitle: 'Diesen Eintrag gibt es nicht',
    notFoundMessage: 'Im Verlauf findest du alles, was passiert ist.',
    openHistory: 'Verlauf öffnen',
  },
};
