export const en = {
  emailSubject: '%{code} is your Shortroll code',
  emailHeading: 'Your sign-in code',
  emailInstruction: 'Enter this code in Shortroll to sign in.',
  emailLifetime: 'It works once, for %{minutes} minutes.',
  emailFooter: 'Didn’t ask for a code? You can ignore this email. Nobody can sign in without it.',

  invitation: 'You’re invited to pick the best photos',
  photoCount: { one: '%{count} photo', other: '%{count} photos' },
  closingTime: 'Closes %{relativeTime}',
  openApp: 'Open in Shortroll',
  codeInstruction: 'Or enter this code in the app',
  installApp: 'Don’t have the app yet?',
  privacy: 'No account needed. The photos only show in the app.',
  closedHeading: 'This review is closed',
  closedText: 'Ask the person who invited you to open it again.',
  unknownHeading: 'This link doesn’t work',
  unknownText: 'It may be incomplete or replaced. Ask the person who invited you for a new one.',
};
