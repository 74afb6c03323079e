import type { Translations } from '../../messageTypes';

export const exportMessages: Translations['export'] = {
  title: 'Export',
  keptCount: { one: '%{count} behaltenes Foto', other: '%{count} behaltene Fotos' },
  intro: 'Deine Originale werden nie verschoben oder verändert.',
  formatLabel: 'Exportieren als',
  formats: {
    album: {
      name: 'Album',
      description: 'In deiner Mediathek, zum Drucken oder Posten.',
      start: 'Album speichern',
      running: 'Album wird gespeichert',
      done: 'Dein Album ist fertig',
    },
    zip: {
      name: 'ZIP mit Originalen',
      description: 'Volle Qualität, zum Senden oder Sichern.',
      start: 'ZIP erstellen',
      running: 'ZIP wird erstellt',
      done: 'Dein ZIP ist fertig',
    },
    csv: {
      name: 'CSV-Tabelle',
      description: 'Alle Dateinamen mit Stimmen.',
      start: 'CSV erstellen',
      running: 'CSV wird erstellt',
      done: 'Deine CSV ist fertig',
    },
  },
  empty: {
    title: 'Noch nichts behalten',
    message:
      'Behalte deine Lieblingsfotos und speichere sie dann hier als Album, ZIP oder Tabelle.',
    action: 'Fotos durchsehen',
  },
  access: {
    permission_denied: {
      title: 'Kein Zugriff auf deine Fotos',
      message: 'Erlaube den Fotozugriff, um sie zu exportieren. Eine CSV geht auch ohne.',
    },
    full_access_required: {
      title: 'Alben brauchen vollen Zugriff',
      message: 'Du hast nur einige Fotos freigegeben. Gib alle frei oder nimm ZIP oder CSV.',
    },
    allow: 'Zugriff erlauben',
    openSettings: 'Einstellungen öffnen',
  },
  outOfSpace: {
    title: 'Nicht genug Speicher',
    withSize:
      'Dieser Export braucht %{size} freien Speicher. Schaffe Platz und versuche es erneut.',
    withoutSize: 'Der Speicher deines Handys ist voll. Schaffe Platz und versuche es erneut.',
  },
  failure: {
    title: 'Export nicht abgeschlossen',
    message: 'Deine Fotos sind sicher. Bitte versuche es erneut.',
  },
  progress: {
    checking: 'Originale werden geladen',
    count: '%{processedCount} von %{totalCount}',
    remaining: 'Noch etwa %{duration}',
    stayOpen: 'Lass Shortroll geöffnet, bis alles fertig ist.',
  },
  cancelled: 'Export abgebrochen',
  albumCancelled: 'Gestoppt. Speichere das Album erneut, um den Rest hinzuzufügen.',
  leave: {
    title: 'Export stoppen?',
    message: 'Er läuft nicht weiter, wenn du diese Seite verlässt.',
    confirm: 'Export stoppen',
    cancel: 'Weiter exportieren',
  },
  result: {
    album: {
      one: '%{count} Foto liegt in deiner Mediathek unter „%{title}“.',
      other: '%{count} Fotos liegen in deiner Mediathek unter „%{title}“.',
    },
    alreadyInAlbum: {
      one: '%{count} Foto war schon dort und wurde nicht erneut hinzugefügt.',
      other: '%{count} Fotos waren schon dort und wurden nicht erneut hinzugefügt.',
    },
    zip: {
      one: '%{count} Original in voller Qualität.',
      other: '%{count} Originale in voller Qualität.',
    },
    csv: {
      one: '%{count} Foto mit Stimmen und deiner Entscheidung.',
      other: '%{count} Fotos mit Stimmen und deiner Entscheidung.',
    },
    parts:
      'Es besteht aus Teilen bis 2 GB. Sende sie nacheinander. Jeder lässt sich einzeln öffnen.',
    share: 'Teilen oder sichern',
    sharePart: 'Teil %{partNumber} von %{partCount} senden',
    opened: 'Zum Teilen geöffnet',
    noneTitle: 'Nichts exportiert',
    noneMessage: 'Keines der behaltenen Fotos konnte aufgenommen werden.',
    back: 'Zurück zum Export',
  },
  omissions: {
    title: { one: '%{count} Foto ist nicht dabei', other: '%{count} Fotos sind nicht dabei' },
    showMore: 'Mehr anzeigen',
    missing: {
      title: 'Original fehlt',
      advice:
        'Nicht mehr in deiner Mediathek. Sieh unter „Zuletzt gelöscht“ nach und exportiere erneut.',
    },
    not_allowed: {
      title: 'Kein Zugriff',
      advice:
        'Nicht unter den freigegebenen Fotos oder gelöscht. Erlaube vollen Zugriff und exportiere erneut.',
    },
    in_cloud: {
      title: 'Noch in iCloud',
      advice: 'Verbinde dich mit dem Internet und exportiere erneut.',
    },
    unreadable: {
      title: 'Kopieren fehlgeschlagen',
      advice: 'Exportiere erneut. Passiert es wieder, ist die Datei vielleicht beschädigt.',
    },
    too_large: { title: 'Größer als 2 GB', advice: 'Teile es direkt aus deiner Mediathek.' },
  },
};
