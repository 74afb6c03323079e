export const settingsMessages = {
  pro: 'Shortroll Pro',
  preferencesGroup: 'Preferences',
  privacyGroup: 'Privacy',
  version: 'Shortroll %{version}',
  system: 'System',
  systemDescription: 'Follows your phone’s setting',
  language: 'Language',
  appearance: {
    title: 'Appearance',
    light: 'Light',
    dark: 'Dark',
    system: 'System',
    footnote: 'You always review photos on a dark background, so their colors stand out.',
  },
  privacy: {
    title: 'What leaves this phone',
    heading: 'Your originals stay here',
    introduction: 'Nothing is uploaded until you ask for it. There are no ads and no tracking.',
    localGroup: 'Stays on this phone',
    uploadGroup: 'Leaves only when you choose',
    footnote:
      'Delete cloud data, in Settings, removes your shared reviews, their previews, votes and notes, and your cloud AI results. Your projects stay on this phone.',
    originals: {
      title: 'Full-size photos',
      message: 'Shortroll never uploads your originals, their filenames or their locations.',
    },
    decisions: {
      title: 'Your decisions and history',
      message:
        'Swiping and on-device AI work without a connection. Reviewers see your shortlist only if you publish it, and AI suggestions only if you turn them on.',
    },
    signIn: {
      title: 'When you sign in',
      message: 'Your email address, to send you a code and identify your account.',
    },
    share: {
      title: 'When you share',
      message:
        'The title, your hints and notes, the time between shots, and previews of up to %{longEdge} px without camera data. Previews are deleted when you close the review, or 7 days after it expires.',
    },
    join: {
      title: 'When you join a review',
      message:
        'The name you enter, your votes and your notes. Only the host sees your votes. Everyone in the review sees your notes.',
    },
    cloudReview: {
      title: 'When you run cloud AI review',
      message:
        'The same small previews and the time between shots, after you confirm. Previews uploaded for a run are deleted when it ends.',
    },
    pro: {
      title: 'When you unlock Pro',
      message:
        'The store’s receipt or your access code. Shortroll never sees your payment details.',
    },
  },
  privacyPolicy: 'Privacy policy',
  support: {
    title: 'Help',
    contact: 'Contact support',
    report: 'Report a photo or note',
    reportAction: 'Report',
    contactSubject: 'Shortroll support',
    reportSubject: 'Shortroll content report',
    reportPrompt: 'Tell us which photo or note this is about, and what is wrong with it:',
    noMailApp: 'No mail app is set up. We copied %{email} for you.',
  },
  licenses: {
    title: 'Open-source licenses',
    introduction:
      'Shortroll is built with these open-source projects. Thank you to everyone who makes them.',
  },
};
