import type { Translations } from '../../messageTypes';

export const errorsMessages: Translations['errors'] = {
  unknown: 'Etwas ist schiefgelaufen. Versuche es noch einmal.',
  loadFailedTitle: 'Laden fehlgeschlagen',
  noConnectionTitle: 'Keine Verbindung',
  startup: {
    title: 'Shortroll konnte nicht starten',
    message:
      'Deine Fotos sind sicher. Prüfe, ob dein Handy freien Speicher hat, und versuche es noch einmal.',
  },
  render: {
    title: 'Etwas ist schiefgelaufen',
    message:
      'Deine Fotos und Entscheidungen sind sicher. Versuche es noch einmal oder starte Shortroll neu.',
  },
  notFound: {
    title: 'Diese Seite gibt es nicht',
    message:
      'Vielleicht ist der Link unvollständig. Wenn du eingeladen wurdest, kannst du mit dem Code beitreten.',
    openProjects: 'Zu den Projekten',
    enterCode: 'Code eingeben',
  },
  input: {
    required: 'Das darf nicht leer sein.',
    too_long: 'Verwende höchstens %{maxLength} Zeichen.',
    invalid_characters: 'Ein Zeichen darin lässt sich nicht speichern. Tippe den Text noch einmal.',
    invalid_email: 'Gib eine E-Mail-Adresse wie name@example.com ein.',
    invalid_code: 'Der Code scheint nicht vollständig zu sein. Prüfe ihn noch einmal.',
    out_of_range: 'Diese Zahl ist zu hoch oder zu niedrig.',
  },
  preview: {
    permission_denied:
      'Shortroll kann deine Fotos nicht öffnen. Erlaube den Zugriff in den Einstellungen deines Handys.',
    out_of_space: 'Der Speicher deines Handys ist voll. Schaffe Platz und versuche es noch einmal.',
  },
  api: {
    network_error:
      'Shortroll ist nicht erreichbar. Prüfe deine Verbindung und versuche es noch einmal.',
    timeout: 'Das hat zu lange gedauert. Prüfe deine Verbindung und versuche es noch einmal.',
    unexpected_response:
      'Die Antwort war unerwartet. Falls dieses WLAN eine Anmeldung braucht, melde dich an und versuche es noch einmal.',
    invalid_request: 'Das ließ sich nicht senden. Prüfe deine Eingabe oder aktualisiere die App.',
    unauthorized: 'Du wurdest abgemeldet. Melde dich erneut an, um fortzufahren.',
    forbidden: 'Dazu hast du in dieser Abstimmung keine Berechtigung.',
    not_found: 'Das konnten wir nicht finden. Vielleicht wurde es gelöscht.',
    conflict: 'Inzwischen hat sich etwas geändert. Geh zurück und versuche es noch einmal.',
    payload_too_large: 'Das ist zu viel auf einmal. Versuche es mit weniger Fotos.',
    rate_limited: 'Zu viele Versuche. Warte ein paar Minuten und versuche es dann noch einmal.',
    internal_error: 'Bei uns ist etwas schiefgelaufen. Versuche es gleich noch einmal.',
    database_unavailable: 'Shortroll ist kurz nicht verfügbar. Versuche es gleich noch einmal.',
    storage_unavailable: 'Vorschauen sind kurz nicht verfügbar. Versuche es gleich noch einmal.',
    mail_unavailable:
      'Wir konnten die E-Mail nicht senden. Prüfe die Adresse und versuche es gleich noch einmal.',
    invalid_sign_in_code: 'Der Code stimmt nicht. Sieh in der neuesten E-Mail nach.',
    sign_in_code_expired: 'Der Code ist abgelaufen. Fordere einen neuen an.',
    too_many_attempts: 'Zu viele Versuche. Warte etwas und fordere dann einen neuen Code an.',
    closed: 'Diese Abstimmung ist beendet. Bitte den Host, sie wieder zu öffnen.',
    invitation_not_found:
      'Diese Abstimmung konnten wir nicht finden. Prüfe den Code oder bitte den Host um einen neuen Link.',
    review_full: 'Diese Abstimmung ist voll. Bitte den Host, Platz für dich zu schaffen.',
    join_rate_limited:
      'Zu viele falsche Codes. Nutze den Einladungslink oder versuche es später noch einmal.',
    preview_not_jpeg: 'Eine Vorschau hatte ein ungültiges Format. Versuche es noch einmal.',
    preview_too_large: 'Eine Vorschau war zu groß. Versuche es ohne dieses Foto.',
    preview_corrupt: 'Eine Vorschau kam beschädigt an. Versuche es noch einmal.',
    previews_missing: 'Einige Vorschauen fehlen noch. Setze den Upload fort.',
    storage_quota_exceeded:
      'Dein Cloud-Speicher ist voll. Beende eine ältere Abstimmung, um Platz zu schaffen.',
    note_limit_reached: 'Du hast das Notizlimit dieser Abstimmung erreicht.',
    pro_required: 'Dafür brauchst du Shortroll Pro.',
    invalid_access_code: 'Dieser Zugangscode ist ungültig. Prüfe ihn noch einmal.',
    code_limit_reached: 'Code-Limit erreicht. Dieser Code kann keine weiteren Handys freischalten.',
    invalid_receipt:
      'Wir konnten den Kauf nicht beim Store bestätigen. Versuche, ihn wiederherzustellen.',
    receipt_refunded: 'Dieser Kauf wurde erstattet und schaltet Pro nicht mehr frei.',
    receipt_pending: 'Deine Zahlung steht noch aus. Sobald sie eingeht, wird Pro freigeschaltet.',
    receipt_already_used:
      'Dieser Kauf gehört zu einem anderen Konto. Melde dich mit der E-Mail-Adresse vom Kauf an.',
    purchases_unavailable:
      'Wir können Käufe gerade nicht bestätigen. Falls du bezahlt hast, stelle den Kauf später wieder her.',
    ai_quota_exceeded:
      'Das Tageslimit der Cloud-Prüfung ist erreicht. Versuche es morgen oder prüfe auf dem Handy.',
  },
};
