export const exportMessages = {
  title: 'Export',
  keptCount: { one: '%{count} kept photo', other: '%{count} kept photos' },
  intro: 'Your originals are never moved or changed.',
  formatLabel: 'Export as',
  formats: {
    album: {
      name: 'Album',
      description: 'In your library, to print or post.',
      start: 'Save album',
      running: 'Saving your album',
      done: 'Your album is ready',
    },
    zip: {
      name: 'ZIP of originals',
      description: 'Full quality, to send or back up.',
      start: 'Create ZIP',
      running: 'Creating your ZIP',
      done: 'Your ZIP is ready',
    },
    csv: {
      name: 'CSV spreadsheet',
      description: 'Every filename with its votes.',
      start: 'Create CSV',
      running: 'Creating your CSV',
      done: 'Your CSV is ready',
    },
  },
  empty: {
    title: 'Nothing kept yet',
    message: 'Keep the photos you love, then save them here as an album, ZIP or spreadsheet.',
    action: 'Review photos',
  },
  access: {
    permission_denied: {
      title: 'No access to your photos',
      message: 'Allow photo access to export them. A CSV works without it.',
    },
    full_access_required: {
      title: 'Albums need full photo access',
      message:
        'You’ve allowed only some photos. Allow all of them, or export a ZIP or CSV instead.',
    },
    allow: 'Allow access',
    openSettings: 'Open Settings',
  },
  outOfSpace: {
    title: 'Not enough storage',
    withSize: 'This export needs %{size} of free storage. Free up some space, then try again.',
    withoutSize: 'Your phone ran out of storage. Free up some space, then try again.',
  },
  failure: {
    title: 'The export didn’t finish',
    message: 'Your photos are safe. Try again in a moment.',
  },
  progress: {
    checking: 'Getting the originals',
    count: '%{processedCount} of %{totalCount}',
    remaining: 'About %{duration} left',
    stayOpen: 'Keep Shortroll open until it’s done.',
  },
  cancelled: 'Export canceled',
  albumCancelled: 'Stopped. Save the album again to add the rest.',
  leave: {
    title: 'Stop this export?',
    message: 'It can’t continue once you leave this screen.',
    confirm: 'Stop export',
    cancel: 'Keep exporting',
  },
  result: {
    album: {
      one: '%{count} photo is in “%{title}” in your photo library.',
      other: '%{count} photos are in “%{title}” in your photo library.',
    },
    alreadyInAlbum: {
      one: '%{count} photo was already there, so it wasn’t added again.',
      other: '%{count} photos were already there, so they weren’t added again.',
    },
    zip: {
      one: '%{count} original in full quality.',
      other: '%{count} originals in full quality.',
    },
    csv: {
      one: '%{count} photo with its votes and your decision.',
      other: '%{count} photos with their votes and your decision.',
    },
    parts: 'It’s split into parts of up to 2 GB. Share them one at a time. Each opens on its own.',
    share: 'Share or save',
    sharePart: 'Share part %{partNumber} of %{partCount}',
    opened: 'Opened for sharing',
    noneTitle: 'Nothing was exported',
    noneMessage: 'None of the kept photos could be included.',
    back: 'Back to Export',
  },
  omissions: {
    title: { one: '%{count} photo was left out', other: '%{count} photos were left out' },
    showMore: 'Show more',
    missing: {
      title: 'Missing original',
      advice: 'No longer in your photo library. Check Recently Deleted, then export again.',
    },
    not_allowed: {
      title: 'No access',
      advice:
        'Deleted, or not among the photos you’ve allowed. Allow full access, then export again.',
    },
    in_cloud: { title: 'Still in iCloud', advice: 'Connect to the internet, then export again.' },
    unreadable: {
      title: 'Couldn’t be copied',
      advice: 'Export again. If this keeps happening, the file may be damaged.',
    },
    too_large: { title: 'Larger than 2 GB', advice: 'Share it straight from your photo library.' },
  },
};
