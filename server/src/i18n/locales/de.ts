import type { en } from './en';

export const de: typeof en = {
  emailSubject: '%{code} ist dein Shortroll-Code',
  emailHeading: 'Dein Anmeldecode',
  emailInstruction: 'Gib diesen Code in Shortroll ein, um dich anzumelden.',
  emailLifetime: 'Er gilt einmal, für %{minutes} Minuten.',
  emailFooter:
    'Du hast keinen Code angefordert? Dann ignoriere diese E-Mail. Ohne den Code kann sich niemand anmelden.',

  invitation: 'Hilf mit, die besten Fotos auszuwählen',
  photoCount: { one: '%{count} Foto', other: '%{count} Fotos' },
  closingTime: 'Endet %{relativeTime}',
  openApp: 'In Shortroll öffnen',
  codeInstruction: 'Oder gib diesen Code in der App ein',
  installApp: 'Du hast die App noch nicht?',
  privacy: 'Kein Konto nötig. Die Fotos sind nur in der App zu sehen.',
  closedHeading: 'Diese Abstimmung ist geschlossen',
  closedText: 'Bitte die Person, die dich eingeladen hat, sie wieder zu öffnen.',
  unknownHeading: 'Dieser Link funktioniert nicht',
  unknownText:
    'Er ist unvollständig oder wurde ersetzt. Bitte die Person, die dich eingeladen hat, um einen neuen.',
};
