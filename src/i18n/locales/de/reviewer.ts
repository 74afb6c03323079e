import type { Translations } from '../../messageTypes';

export const reviewerMessages: Translations['reviewer'] = {
  join: {
    title: 'Abstimmung beitreten',
    invitedTitle: 'Du bist eingeladen',
    message: 'Gib den Code vom Host ein oder füge den Link ein. Du brauchst kein Konto.',
    invitedMessage: 'Gib deinen Namen ein und hilf, die besten Fotos zu finden. Ganz ohne Konto.',
    invitationLabel: 'Code oder Link',
    invitationPlaceholder: '6 Zeichen',
    invalidInvitation: 'Gib den 6-stelligen Code ein oder füge den ganzen Link ein.',
    paste: 'Einfügen',
    nothingToPaste: 'Kein Code oder Link zum Einfügen. Kopiere zuerst die Einladung.',
    linkAdded: 'Einladungslink eingefügt',
    removeLink: 'Link entfernen',
    nameLabel: 'Dein Name',
    namePlaceholder: 'Wie der Host dich kennt',
    nameRequired: 'Gib deinen Namen ein, damit der Host weiß, wer abstimmt.',
    privacy: 'Nur der Host sieht deine Stimmen. Notizen sehen alle, mit deinem Namen.',
    submit: 'Beitreten',
    failure: {
      closed: {
        title: 'Diese Abstimmung ist beendet',
        message: 'Bitte den Host, sie wieder zu öffnen.',
      },
      review_full: {
        title: 'Diese Abstimmung ist voll',
        message: 'Bitte den Host, Platz für dich zu schaffen.',
      },
      join_rate_limited: {
        title: 'Zu viele falsche Codes',
        message: 'Nutze den Einladungslink oder versuche den Code später noch einmal.',
      },
      network_error: {
        title: 'Keine Verbindung',
        message: 'Zum Beitreten musst du online sein. Danach kannst du auch offline abstimmen.',
      },
    },
  },
  status: {
    finished: 'Fertig',
    roundWaiting: 'Neue Runde wartet',
    shortlistPublished: 'Auswahl steht',
  },
  progress: '%{votedCount} von %{photoCount} bewertet',
  roundLabel: 'Runde %{roundNumber}',
  closesAt: 'Endet %{time}',
  hostHint: 'Vom Host',
  hostName: 'Host',
  noNotes: 'Noch keine Notizen. Der Host und die anderen können lesen, was du schreibst.',
  photoRemoved: 'Nicht mehr geteilt',
  earlierVote: { keep: 'Deine Stimme bisher: Behalten', skip: 'Deine Stimme bisher: Auslassen' },
  sync: {
    offline: 'Offline',
    savedLocally: 'Stimmen sind gespeichert',
    votes: { one: '%{count} Stimme folgt später', other: '%{count} Stimmen folgen später' },
    notes: { one: '%{count} Notiz folgt später', other: '%{count} Notizen folgen später' },
    changes: { one: '%{count} Änderung folgt später', other: '%{count} Änderungen folgen später' },
  },
  image: {
    lowResolution: 'Vorerst niedrige Auflösung',
    failed: 'Foto nicht geladen',
    offlineTitle: 'Noch nicht geladen',
    offlineMessage: 'Es erscheint, sobald du wieder online bist.',
  },
  download: {
    title: 'Offline speichern',
    message:
      'Speichere alle Vorschauen, um ohne Verbindung abzustimmen. Wenn die Abstimmung endet, werden sie von diesem Handy entfernt.',
    progress: '%{storedCount} von %{photoCount} gespeichert',
    start: { one: '%{count} Foto laden', other: '%{count} Fotos laden' },
    complete: 'Offline verfügbar',
    failedTitle: 'Einige Fotos fehlen noch',
  },
  actions: {
    finish: 'Fertig',
    finishAndTell: 'Dem Host Bescheid geben',
    voteOnRemaining: { one: 'Noch %{count} Foto bewerten', other: 'Noch %{count} Fotos bewerten' },
    startRound: 'Runde %{roundNumber} starten',
    showAllPhotos: 'Alle Fotos anzeigen',
    showShortlist: 'Auswahl ansehen',
    enterCode: 'Neuen Code eingeben',
  },
  summary: { completeTitle: 'Du hast alle bewertet' },
  finishDialog: {
    title: 'Jetzt abschließen?',
    message: {
      one: '%{count} Foto hast du nicht bewertet. Kein Problem: Der Host sieht, dass du fertig bist, und du kannst bis zum Ende zurückkommen.',
      other:
        '%{count} Fotos hast du nicht bewertet. Kein Problem: Der Host sieht, dass du fertig bist, und du kannst bis zum Ende zurückkommen.',
    },
    cancel: 'Weiter abstimmen',
  },
  finished: {
    title: 'Danke, %{name}!',
    message: 'Der Host hat deine Stimmen. Du kannst sie ändern, bis die Abstimmung endet.',
    unsentMessage:
      'Deine Stimmen sind auf diesem Handy gespeichert. Sie gehen an den Host, sobald die Verbindung wieder steht.',
  },
  round: {
    title: 'Runde %{roundNumber} wartet',
    message: {
      one: 'Der Host bittet um einen zweiten Blick auf %{count} Foto. Deine bisherige Stimme zählt, bis du sie änderst.',
      other:
        'Der Host bittet um einen zweiten Blick auf %{count} Fotos. Deine bisherigen Stimmen zählen, bis du sie änderst.',
    },
    firstVoteMessage: {
      one: 'Der Host braucht deine Stimme zu %{count} Foto, um sich zu entscheiden.',
      other: 'Der Host braucht deine Stimme zu %{count} Fotos, um sich zu entscheiden.',
    },
  },
  shortlist: {
    title: 'Die Auswahl',
    readyTitle: 'Die Auswahl steht',
    readyMessage: {
      one: 'Der Host hat mit deiner Hilfe %{count} Foto ausgewählt.',
      other: 'Der Host hat mit deiner Hilfe %{count} Fotos ausgewählt.',
    },
    keptCount: { one: '%{count} mit deiner Stimme', other: '%{count} mit deiner Stimme' },
    keptPhotoLabel: 'Foto %{number}, du hast dafür gestimmt',
    emptyTitle: 'Noch keine Auswahl',
    emptyMessage: 'Sie erscheint hier, sobald der Host sie veröffentlicht.',
  },
  closed: {
    title: 'Diese Abstimmung ist beendet',
    message:
      'Die Vorschauen wurden von diesem Handy entfernt. Wird sie erneut geteilt, nutze den neuen Code oder Link.',
    missedVotes: { one: '%{count} Stimme kam zu spät', other: '%{count} Stimmen kamen zu spät' },
    missedNotes: { one: '%{count} Notiz kam zu spät', other: '%{count} Notizen kamen zu spät' },
    missedMessage: 'Dein Stand ist gespeichert und wird gesendet, falls es weitergeht.',
  },
  empty: {
    title: 'Noch keine Fotos',
    message: 'Sie erscheinen hier, sobald der Host sie hochlädt.',
  },
  notFound: {
    title: 'Du bist noch nicht dabei',
    message:
      'Diese Abstimmung ist nicht auf diesem Handy. Tritt mit dem Code oder Link vom Host bei.',
  },
};
