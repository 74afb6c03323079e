import type { Translations } from '../../messageTypes';

export const proMessages: Translations['pro'] = {
  accessCode: 'Zugangscode',
  row: {
    offerDescription: 'Cloud-KI, Export und Verlauf',
    holderDescription: 'Zugangscode ansehen',
    active: 'Aktiv',
  },
  signOutNotice:
    'Dein Pro-Kauf gehört zu diesem Konto. Er ist wieder da, sobald du dich anmeldest.',
  locked: {
    unlock: 'Mit Pro freischalten',
    footnote: 'Einmal zahlen oder Code einlösen',
  },
  features: {
    cloudAi: {
      name: 'Cloud-KI-Prüfung',
      summary: 'Geschlossene Augen, bestes Bild',
      location: 'Im Projekt unter KI-Prüfung',
      continue: 'Weiter zur KI-Prüfung',
    },
    export: {
      name: 'Album, CSV und ZIP',
      summary: 'Deine Auswahl in voller Qualität',
      location: 'Im Projekt unter Export',
      lockedTitle: 'Nimm deine Auswahl mit',
      lockedMessage:
        'Speichere behaltene Fotos als Album, als Tabelle mit den Stimmen oder als ZIP mit den Originalen.',
      continue: 'Weiter zum Export',
    },
    history: {
      name: 'Verlauf',
      summary: 'Alle Entscheidungen und Stimmen',
      location: 'Im Tab Verlauf',
      lockedTitle: 'So entstand deine Auswahl',
      lockedMessage:
        'Entscheidungen, Stimmen, KI-Prüfungen und Exporte, Tag für Tag. Alles Bisherige ist schon gespeichert.',
      continue: 'Weiter zum Verlauf',
    },
  },
  plans: {
    free: 'Gratis',
    pro: 'Pro',
    review: 'Gemeinsam abstimmen',
    deviceHints: 'Hinweise auf dem Handy',
    inBoth: 'Gratis und in Pro enthalten',
    proOnly: 'Nur in Pro',
  },
  offer: {
    title: 'Von der Auswahl\nzum fertigen Album',
    message: 'Einmal zahlen und mit %{phoneCount} weiteren Handys teilen.',
    buy: 'Pro kaufen',
    buyForPrice: 'Pro kaufen · %{price}',
    confirmPurchase: 'Freischaltung abschließen',
    restore: 'Wiederherstellen',
    running: {
      purchase: 'Kauf läuft …',
      restore: 'Kauf wird gesucht …',
    },
    signedOutFootnote: 'Kein Abo. Zum Kauf meldest du dich kurz per E-Mail an.',
    signedInFootnote: 'Kein Abo. Pro wird mit %{email} verknüpft.',
  },
  notices: {
    offline: {
      title: 'Du bist offline',
      message: 'Kaufen und Einlösen gehen nur online.',
    },
    storeUnavailable: {
      title: 'Käufe sind nicht verfügbar',
      message: 'Versuche es später oder löse einen Code ein.',
    },
    pending: {
      title: 'Warten auf Freigabe',
      message: 'Pro startet, sobald die Zahlung durch ist.',
    },
    unconfirmed: {
      title: 'Zahlung erhalten',
      message: 'Pro ist noch nicht frei, wir versuchen es weiter. Du zahlst nicht doppelt.',
    },
    cancelled: {
      title: 'Kauf abgebrochen',
      message: 'Es wurde nichts abgebucht.',
    },
    refused: {
      title: 'Zahlung abgelehnt',
      message: 'Prüfe deine Zahlungsart und versuche es erneut.',
    },
    nothingToRestore: {
      title: 'Kein Kauf gefunden',
      message: 'Nutze das Store-Konto oder die E-Mail vom Kauf.',
    },
  },
  success: {
    title: 'Pro ist freigeschaltet',
    message: 'Ab sofort in all deinen Projekten.',
    showCode: 'Zugangscode ansehen',
  },
  holder: {
    title: 'Du hast Pro',
    source: {
      purchase: 'Es gilt auf jedem Handy, auf dem du dich anmeldest.',
      code: 'Auf diesem Handy per Zugangscode freigeschaltet.',
    },
    copyCode: 'Zugangscode %{code} kopieren',
    codeCopied: 'Zugangscode kopiert',
    usesLeft: {
      one: '%{remainingCount} von %{count} Einlösung übrig',
      other: '%{remainingCount} von %{count} Einlösungen übrig',
    },
    codeExplanation:
      'Jede Einlösung schaltet Pro dauerhaft auf einem weiteren Handy frei, ganz ohne Konto.',
    codeUsedUp:
      'Dieser Code schaltet keine weiteren Handys frei. Wer ihn eingelöst hat, behält Pro.',
    offline:
      'Du bist offline. Pro funktioniert weiter, aber die Zahl der Einlösungen kann veraltet sein.',
    shareCode: 'Zugangscode teilen',
    shareMessage:
      'Hier ist mein Zugangscode für Shortroll Pro:\n\n%{code}\n\nÖffne in Shortroll Einstellungen > Shortroll Pro > Code einlösen und füge diese Nachricht ein.',
  },
  redeem: {
    label: 'Code einlösen',
    title: 'Zugangscode einlösen',
    message: 'Schalte Pro auf diesem Handy frei. Du brauchst kein Konto.',
    placeholder: '%{length} Zeichen',
    clear: 'Code löschen',
    paste: 'Einfügen',
    pasteHint: 'Du kannst die ganze Nachricht einfügen. Wir finden den Code.',
    nothingToPaste: 'Kein Zugangscode in der Zwischenablage. Kopiere ihn zuerst.',
    submit: 'Pro freischalten',
    limitTitle: 'Code-Limit erreicht',
    limitMessage: 'Dieser Code ist aufgebraucht. Frag nach einem anderen oder kaufe Pro.',
  },
};
