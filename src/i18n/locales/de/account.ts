import type { Translations } from '../../messageTypes';

export const accountMessages: Translations['account'] = {
  signIn: 'Anmelden',
  signInDescription: 'Nur zum Teilen oder für Pro nötig',
  signedIn: 'Angemeldet',
  offline: 'Du bist offline. Verbinde dich mit dem Internet, um fortzufahren.',
  email: {
    title: {
      share: 'Zum Teilen anmelden',
      pro: 'Für Pro anmelden',
      account: 'Bei Shortroll anmelden',
    },
    message:
      'Kein Passwort. Wir mailen dir einen 6-stelligen Code und erstellen dein Konto, falls du neu bist.',
    expiredTitle: 'Du wurdest abgemeldet',
    expiredMessage: 'Melde dich erneut an, um weiterzumachen.',
    label: 'E-Mail',
    placeholder: 'name@example.com',
    privacy: 'Teilnehmende sehen deine E-Mail nie und brauchen kein Konto.',
    submit: 'Code senden',
  },
  code: {
    title: 'Sieh in dein Postfach',
    message: 'Wir haben einen Code an %{email} gesendet. Er gilt %{minutes} Minuten.',
    label: '6-stelliger Code',
    resend: 'Neuen Code senden',
    resendCountdown: 'Neuer Code in %{seconds} s',
    resent: 'Neuer Code gesendet',
    changeEmail: 'Andere E-Mail verwenden',
  },
  signOut: {
    label: 'Abmelden',
    title: 'Abmelden?',
    message:
      'Deine Projekte bleiben auf diesem Handy und Abstimmungen bleiben offen. Neue Stimmen kommen an, wenn du dich wieder anmeldest.',
    pendingDeletions: {
      one: '%{count} gelöschte Abstimmung ist noch in der Cloud. Wenn du dich jetzt abmeldest, bleibt sie dort bis zur nächsten Anmeldung.',
      other:
        '%{count} gelöschte Abstimmungen sind noch in der Cloud. Wenn du dich jetzt abmeldest, bleiben sie dort bis zur nächsten Anmeldung.',
    },
  },
  deletion: {
    deletedTitle: 'Wird endgültig gelöscht',
    retainedTitle: 'Bleibt auf diesem Handy',
    items: {
      account: 'Dein Konto und deine E-Mail-Adresse',
      shares: 'Alle Links und Codes',
      previews: 'Alle hochgeladenen Vorschauen',
      feedback: 'Stimmen und Notizen in der Cloud',
      originals: 'Deine Originalfotos',
      projects: 'Deine Projekte und Entscheidungen',
      receivedFeedback: 'Bereits erhaltene Stimmen und Notizen',
    },
    confirmMessage:
      'Teilnehmende verlieren sofort den Zugriff. Das lässt sich nicht rückgängig machen.',
    cloudData: {
      label: 'Cloud-Daten löschen',
      message: 'Entferne alles, was du zu Shortroll hochgeladen hast. Dein Konto und Pro bleiben.',
      confirmTitle: 'Cloud-Daten löschen?',
      done: 'Cloud-Daten gelöscht',
    },
    account: {
      label: 'Konto löschen',
      message:
        'Entferne dein Konto und alles, was du hochgeladen hast. Ein gekauftes Pro kannst du später mit einem neuen Konto wiederherstellen.',
      confirmTitle: 'Konto löschen?',
      done: 'Konto gelöscht',
    },
  },
};
