import type { Translations } from '../../messageTypes';

export const shareMessages: Translations['share'] = {
  title: 'Teilen',
  showAi: 'KI-Vorschläge für alle zeigen',
  setup: {
    photosTitle: 'Diese Fotos teilen',
    scopes: { all: 'Alle Fotos', notSkipped: 'Ohne ausgelassene', kept: 'Nur behaltene' },
    optionsTitle: 'Optionen',
    expiry: 'Laufzeit',
    previewSize: 'Vorschaugröße',
    previewSizeValue: 'max. %{size} px',
    submit: 'Link erstellen',
    submitting: 'Link wird erstellt …',
    offline: 'Du bist offline. Für einen Link brauchst du Internet.',
    replacesFeedback:
      'Die frühere Abstimmung ist nicht mehr verfügbar. Ein neuer Link beginnt von vorn und ersetzt ihre Stimmen und Notizen auf diesem Handy.',
  },
  expiry: {
    title: 'Offen lassen für',
    decrease: 'Ein Tag weniger',
    increase: 'Ein Tag mehr',
    until: 'Bis %{date}',
  },
  hints: {
    title: 'Deine Hinweise',
    editorTitle: 'Dein Hinweis',
    none: 'Keine',
    instructions:
      'Tippe auf ein Foto, um eine Frage oder Erklärung zu ergänzen. Alle sehen sie beim Abstimmen.',
    addLabel: 'Hinweis zu %{photo} hinzufügen',
    editLabel: 'Hinweis zu %{photo} bearbeiten: %{hint}',
    inputLabel: 'Hinweis',
    placeholder: 'Das hier für die Dankeskarten?',
  },
  upload: {
    title: 'Vorschauen werden hochgeladen',
    message:
      'Lass Shortroll geöffnet. Dein Link erscheint, sobald alle Vorschauen angekommen sind.',
    progress: '%{uploadedCount} von %{totalCount}',
    interruptedTitle: 'Upload unterbrochen',
    interruptedMessage:
      'Nichts ist verloren. Beim Fortsetzen werden nur die fehlenden Vorschauen gesendet.',
    offline: 'Du bist offline. Der Upload geht weiter, sobald du online bist.',
    signedOut: 'Du bist abgemeldet. Tippe auf Fortsetzen und melde dich an.',
    nothingReadableTitle: 'Diese Fotos sind nicht lesbar',
    nothingReadableMessage:
      'Vielleicht wurden sie aus deiner Mediathek gelöscht oder Shortroll hat keinen Zugriff darauf.',
    startOver: 'Neu beginnen',
    resume: 'Fortsetzen',
    cancel: 'Upload abbrechen',
    cancelTitle: 'Upload abbrechen?',
    cancelMessage:
      'Die bisher hochgeladenen Vorschauen werden aus der Cloud gelöscht. Dein Projekt bleibt, wie es ist.',
    keepUpload: 'Upload behalten',
  },
  unreadable: {
    title: {
      one: '%{count} Foto war nicht lesbar und fehlt',
      other: '%{count} Fotos waren nicht lesbar und fehlen',
    },
  },
  active: {
    status: 'Offen · endet %{time}',
    codeLabel: 'Abstimmungscode',
    copyCode: 'Abstimmungscode %{code} kopieren',
    codeCopied: 'Code kopiert',
    copyLink: 'Link kopieren',
    linkCopied: 'Link kopiert',
    showQr: 'QR',
    qrTitle: 'Scannen und mitmachen',
    qrAlternative: 'Oder gib diesen Code in Shortroll ein',
    qrLabel: 'QR-Code des Links',
    invite: 'Leute einladen',
    invitation:
      'Hilf mir, in Shortroll die besten Fotos von „%{title}“ auszuwählen:\n%{link}\n\nOder mach mit dem Code %{code} mit',
    offline: 'Du bist offline. Neue Stimmen kommen an, sobald du online bist.',
    signedOut: 'Melde dich als %{email} an, um neue Stimmen und Notizen zu erhalten.',
  },
  reviewers: {
    title: 'Teilnehmende',
    roundTitle: 'Teilnehmende · Runde %{roundNumber}',
    emptyTitle: 'Noch niemand dabei',
    emptyMessage: 'Schick den Link oder den Code. Zum Abstimmen braucht niemand ein Konto.',
    progress: '%{voteCount} von %{photoCount} bewertet',
    finished: 'Fertig · %{voteCount} von %{photoCount}',
    sheetTitle: 'Person',
    showAll: 'Alle %{reviewerCount} zeigen',
    remove: 'Person entfernen',
    removeMessage:
      'Beim Entfernen werden die Stimmen und Notizen der Person endgültig gelöscht. Damit sie draußen bleibt, erneuere auch Code und Link.',
    removed: 'Person entfernt',
  },
  manage: {
    title: 'Verwalten',
    sharedCount: '%{sharedCount} geteilt',
    closingDate: 'Enddatum',
    extended: 'Enddatum geändert',
    rotate: 'Code und Link erneuern',
    rotateTitle: 'Code und Link ersetzen?',
    rotateMessage:
      'Die alten funktionieren dann nicht mehr. Wer schon dabei ist, behält den Zugriff.',
    rotateConfirm: 'Ersetzen',
    rotated: 'Code und Link ersetzt',
  },
  addPhotos: {
    title: 'Fotos hinzufügen',
    instructions: 'Diese Fotos sind in deinem Projekt, aber noch nicht in der Abstimmung.',
    selectAll: 'Alle',
    selectNone: 'Keine',
    submit: { one: '%{count} Foto teilen', other: '%{count} Fotos teilen' },
    nothingSelected: 'Fotos auswählen',
    emptyTitle: 'Alle Fotos sind geteilt',
    emptyMessage: 'Füge dem Projekt erst weitere Fotos hinzu und teile sie dann hier.',
    openLibrary: 'Aus der Mediathek',
    uploading: 'Fotos werden hinzugefügt',
    stop: 'Stoppen',
  },
  revoke: {
    label: 'Abstimmung beenden',
    title: 'Abstimmung beenden?',
    message:
      'Link und Code funktionieren nicht mehr und die Vorschauen werden gelöscht. Alle Stimmen und Notizen bleiben dir.',
    confirm: 'Beenden',
  },
  closed: {
    revoked: {
      status: 'Beendet',
      title: 'Diese Abstimmung ist beendet',
      message:
        'Die Vorschauen sind gelöscht, Stimmen und Notizen bleiben dir. Teile erneut für einen neuen Code und Link. Wer zurückkommt, behält seine Stimmen.',
      action: 'Erneut teilen',
    },
    expired: {
      status: 'Abgelaufen am %{date}',
      title: 'Diese Abstimmung ist abgelaufen',
      message:
        'Niemand sieht die Fotos mehr. Wenn du verlängerst, funktionieren derselbe Code und Link wieder.',
      action: 'Verlängern',
    },
    showResults: 'Ergebnis ansehen',
  },
  otherAccount: {
    title: 'Mit einem anderen Konto geteilt',
    message:
      'Diese Abstimmung gehört zu %{email}. Melde dich damit an, um sie zu verwalten und neue Stimmen zu erhalten.',
    switchAccount: 'Konto wechseln',
    startOver: 'Neue Abstimmung starten',
    replacesShare:
      'Ein neuer Link ersetzt die Stimmen und Notizen auf diesem Handy. Die Abstimmung von %{email} bleibt offen, bis sie abläuft.',
  },
};
