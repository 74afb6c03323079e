import type { Translations } from '../../messageTypes';

export const resultsMessages: Translations['results'] = {
  title: 'Ergebnis',
  backToResults: 'Zurück zum Ergebnis',
  summary: {
    kept: { one: 'behalten', other: 'behalten' },
    keptOfTarget: 'von %{targetCount}',
    room: { one: 'Platz für %{count} mehr', other: 'Platz für %{count} mehr' },
    excess: { one: '%{count} zu viel', other: '%{count} zu viel' },
    onTarget: 'Genau am Ziel',
    finished: '%{finishedCount} von %{reviewerCount} fertig',
  },
  target: {
    set: 'Ziel festlegen',
    edit: 'Ziel ändern',
    title: 'Wie viele Fotos?',
    message: {
      one: 'Leg die Größe deiner Auswahl fest. Dieses Projekt hat %{count} Foto.',
      other: 'Leg die Größe deiner Auswahl fest. Dieses Projekt hat %{count} Fotos.',
    },
    label: 'Ziel',
    invalid: 'Gib eine Zahl von 1 bis %{limit} ein.',
    remove: 'Ziel entfernen',
    continue: 'Weiter',
  },
  notShared: {
    title: 'Noch nicht geteilt',
    message:
      'Lade andere zum Abstimmen ein oder entwirf deine Auswahl allein mit den KI-Hinweisen.',
    action: 'Projekt teilen',
  },
  noVotes: {
    title: 'Noch keine Stimmen',
    message: 'Stimmen erscheinen hier in Sekunden, sortiert nach Favoriten und knappen Fällen.',
    action: 'Leute einladen',
  },
  closed: {
    title: 'Diese Abstimmung ist beendet',
    message: 'Niemand hat abgestimmt. Öffne sie wieder oder entwirf deine Auswahl allein.',
    notice: 'Die Stimmen bleiben. Öffne sie wieder, um nachzufragen oder zu veröffentlichen.',
    action: 'Abstimmung verwalten',
  },
  offline: 'Du bist offline. Neue Stimmen kommen, sobald du wieder online bist.',
  sections: {
    favorites: {
      title: 'Favoriten',
      description: 'Mindestens zwei Drittel wollen sie behalten.',
      empty: 'Noch keine klaren Favoriten.',
    },
    split: {
      title: 'Umstritten',
      description: 'Hier war sich die Gruppe nicht einig.',
      empty: 'Keine knappen Fälle.',
    },
    mostlySkipped: {
      title: 'Meist ausgelassen',
      description: 'Mindestens zwei Drittel wollen sie auslassen.',
      empty: 'Die Gruppe hat noch nichts aussortiert.',
    },
    needsVotes: {
      title: 'Stimmen fehlen',
      description: 'Hier haben zu wenige abgestimmt.',
      empty: 'Jedes geteilte Foto hat genug Stimmen.',
    },
    disagreements: {
      title: 'Wo du es anders siehst',
      description: 'Du hast anders entschieden, als die Gruppe gestimmt hat.',
      empty: 'Bisher bist du mit der Gruppe einig.',
    },
  },
  seeAll: 'Alle ansehen',
  endOfList: 'Deine Entscheidungen sind gespeichert.',
  bulk: {
    keep: {
      action: 'Alle behalten',
      done: 'Schon behalten',
      title: 'Auch ausgelassene behalten?',
      message: {
        one: 'Du hast %{count} dieser Fotos schon ausgelassen.',
        other: 'Du hast %{count} dieser Fotos schon ausgelassen.',
      },
      confirm: 'Alle behalten',
    },
    skip: {
      action: 'Alle auslassen',
      done: 'Ausgelassen',
      title: 'Auch behaltene auslassen?',
      message: {
        one: 'Du hast %{count} dieser Fotos schon behalten.',
        other: 'Du hast %{count} dieser Fotos schon behalten.',
      },
      confirm: 'Alle auslassen',
    },
    undecidedOnly: { one: 'Nur das offene', other: 'Nur die %{count} offenen' },
  },
  votes: {
    ratio: 'Stimmen behalten–auslassen %{keepCount}–%{skipCount}',
    open: 'Stimmen ansehen',
    none: 'Keine Stimme',
    openNotes: 'Notizen öffnen',
  },
  round: {
    action: 'Nachfragen',
    message:
      'Alle schauen unter demselben Link noch einmal hin, mit allen Notizen. Bisherige Stimmen zählen, bis sie geändert werden.',
    start: 'Runde %{roundNumber} starten',
    started: 'Alle sehen jetzt die neue Runde',
    title: 'Runde %{roundNumber} läuft',
    progress: {
      one: 'Du hast bei %{count} Foto nachgefragt.',
      other: 'Du hast bei %{count} Fotos nachgefragt.',
    },
    unpublishes:
      'Deine Auswahl wird dafür zurückgezogen. Du kannst sie danach wieder veröffentlichen.',
    replaces: 'Das ersetzt Runde %{roundNumber}, mit der noch nicht alle fertig sind.',
    offline: 'Du bist offline. Verbinde dich, um eine Runde zu starten.',
  },
  draft: {
    action: 'Auswahl entwerfen',
    title: 'Entwurf',
    resultingCount: 'Danach %{keptCount} von %{targetCount} behalten',
    keep: {
      title: { one: '%{count} Foto hinzufügen', other: '%{count} Fotos hinzufügen' },
      message: 'Tippe ein Foto an, um es wegzulassen, oder wähle unten ein anderes.',
      proposed: 'Vorgeschlagen',
      alternatives: 'Ebenfalls offen',
    },
    skip: {
      title: { one: 'Auf %{count} Foto verzichten', other: 'Auf %{count} Fotos verzichten' },
      message: 'Tippe ein Foto an, um es doch zu behalten. Nichts wird gelöscht.',
      proposed: 'Fällt weg',
      alternatives: 'Bleibt',
    },
    noChanges: 'Keine Änderungen',
    details: 'Details',
    shortfall: 'Für dein Ziel gibt es nicht genug verschiedene offene Fotos.',
    noHints: 'Ohne Stimmen oder Hinweise verteilt der Entwurf nur über deine Szenen.',
    onTarget: {
      title: 'Genau am Ziel',
      message: 'Du hast genau so viele Fotos behalten, wie du wolltest.',
    },
    noCandidates: {
      title: 'Nichts mehr hinzuzufügen',
      message:
        'Ein Entwurf holt nie ausgelassene Fotos zurück und nimmt von ähnlichen Aufnahmen nur eine.',
    },
    apply: 'Entwurf übernehmen',
    applied: {
      title: 'Entwurf übernommen',
      message: {
        one: 'Deine Auswahl hat jetzt %{count} Foto.',
        other: 'Deine Auswahl hat jetzt %{count} Fotos.',
      },
    },
    undo: 'Entwurf zurücknehmen',
    discard: {
      title: 'Entwurf verwerfen?',
      message: 'Deine Anpassungen sind noch nicht übernommen.',
      confirm: 'Verwerfen',
      cancel: 'Weiter bearbeiten',
    },
    reasons: {
      favorite: 'Favorit der Gruppe',
      more_keep_votes: 'Eher behalten',
      best_of_similar: 'Bestes der Serie',
      suggested_keep: 'KI-Tipp',
      covers_scene: 'Zeigt seine Szene',
      sharp_with_faces: 'Scharf, mit Gesichtern',
      sharp: 'Scharfes Foto',
      adds_variety: 'Sorgt für Vielfalt',
      fills_target: 'Schwächer, füllt auf',
      duplicate: 'Ähnliches ist besser',
      mostly_skipped: 'Meist ausgelassen',
      blurry: 'Wirkt unscharf',
      suggested_skip: 'KI fand einen Makel',
      split_votes: 'Umstritten',
      scene_covered: 'Szene ist abgedeckt',
      ranked_lower: 'Andere liegen vorn',
    },
  },
  shortlist: {
    title: 'Deine Auswahl',
    open: 'Auswahl ansehen',
    status: { unpublished: 'Privat', published: 'Sichtbar', outdated: 'Veraltet' },
    description: {
      unpublished: 'Nur du siehst sie. Veröffentliche sie, um allen das Ergebnis zu zeigen.',
      published: 'Alle Teilnehmenden sehen diese Auswahl, solange die Abstimmung läuft.',
      outdated: 'Du hast etwas geändert. Die anderen sehen noch die frühere Auswahl.',
    },
    emptyMessage: 'Die Fotos, die du behältst, bilden deine Auswahl.',
    notShared: 'Teile dieses Projekt, um anderen deine Auswahl zu zeigen.',
    unshared: {
      one: '%{count} behaltenes Foto ist nicht geteilt. Die anderen sehen es nicht.',
      other: '%{count} behaltene Fotos sind nicht geteilt. Die anderen sehen sie nicht.',
    },
    addToShare: 'Zur Abstimmung hinzufügen',
    offline:
      'Du bist offline. Verbinde dich, um die Auswahl zu veröffentlichen oder zurückzuziehen.',
    publish: 'Auswahl veröffentlichen',
    update: 'Auswahl aktualisieren',
    unpublish: 'Zurückziehen',
    export: 'Fotos exportieren',
    unpublished: 'Die Auswahl ist nicht mehr sichtbar',
    success: {
      title: 'Auswahl veröffentlicht',
      message: {
        one: 'Alle in der Abstimmung sehen jetzt dein Foto.',
        other: 'Alle in der Abstimmung sehen jetzt deine %{count} Fotos.',
      },
    },
  },
};
