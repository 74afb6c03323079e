import type { Translations } from '../../messageTypes';

export const settingsMessages: Translations['settings'] = {
  pro: 'Shortroll Pro',
  preferencesGroup: 'Allgemein',
  privacyGroup: 'Datenschutz',
  version: 'Shortroll %{version}',
  system: 'System',
  systemDescription: 'Folgt der Einstellung deines Handys',
  language: 'Sprache',
  appearance: {
    title: 'Darstellung',
    light: 'Hell',
    dark: 'Dunkel',
    system: 'System',
    footnote: 'Fotos sichtest du immer auf dunklem Hintergrund, damit ihre Farben wirken.',
  },
  privacy: {
    title: 'Was dein Handy verlässt',
    heading: 'Deine Originale bleiben hier',
    introduction: 'Nichts wird hochgeladen, bevor du es möchtest. Keine Werbung, kein Tracking.',
    localGroup: 'Bleibt auf diesem Handy',
    uploadGroup: 'Wird nur auf deinen Wunsch gesendet',
    footnote:
      'In den Einstellungen kannst du deine Cloud-Daten löschen: geteilte Abstimmungen samt Vorschauen, Stimmen und Notizen sowie die Ergebnisse der Cloud-Prüfung. Deine Projekte bleiben auf diesem Handy.',
    originals: {
      title: 'Fotos in voller Größe',
      message: 'Shortroll lädt nie deine Originale, ihre Dateinamen oder Aufnahmeorte hoch.',
    },
    decisions: {
      title: 'Entscheidungen und Verlauf',
      message:
        'Wischen und die KI-Prüfung auf dem Handy laufen ohne Verbindung. Andere sehen deine Auswahl nur, wenn du sie veröffentlichst, und KI-Vorschläge nur, wenn du sie einschaltest.',
    },
    signIn: {
      title: 'Wenn du dich anmeldest',
      message: 'Deine E-Mail-Adresse, um dir einen Code zu senden und dein Konto zu erkennen.',
    },
    share: {
      title: 'Wenn du teilst',
      message:
        'Der Titel, deine Hinweise und Notizen, die Zeit zwischen den Aufnahmen und Vorschauen bis %{longEdge} px ohne Kameradaten. Vorschauen werden gelöscht, wenn du die Abstimmung beendest, oder 7 Tage nach ihrem Ablauf.',
    },
    join: {
      title: 'Wenn du mit abstimmst',
      message:
        'Dein angegebener Name, deine Stimmen und Notizen. Deine Stimmen sieht nur der Host, deine Notizen sehen alle Teilnehmenden.',
    },
    cloudReview: {
      title: 'Wenn du in der Cloud prüfst',
      message:
        'Dieselben kleinen Vorschauen und die Zeit zwischen den Aufnahmen, nach deiner Bestätigung. Eigens hochgeladene Vorschauen werden danach gelöscht.',
    },
    pro: {
      title: 'Wenn du Pro freischaltest',
      message:
        'Der Kaufbeleg des Stores oder dein Zugangscode. Deine Zahlungsdaten sieht Shortroll nie.',
    },
  },
  privacyPolicy: 'Datenschutzerklärung',
  support: {
    title: 'Hilfe',
    contact: 'Support kontaktieren',
    report: 'Foto oder Notiz melden',
    reportAction: 'Melden',
    contactSubject: 'Shortroll-Support',
    reportSubject: 'Inhalt in Shortroll melden',
    reportPrompt:
      'Beschreibe, um welches Foto oder welche Notiz es geht und was damit nicht stimmt:',
    noMailApp: 'Es ist keine Mail-App eingerichtet. Wir haben %{email} für dich kopiert.',
  },
  licenses: {
    title: 'Open-Source-Lizenzen',
    introduction:
      'Shortroll baut auf diesen Open-Source-Projekten auf. Danke an alle, die daran arbeiten.',
  },
};
