export const reviewerMessages = {
  join: {
    title: 'Join a review',
    invitedTitle: 'You’re invited',
    message: 'Enter the code or paste the link the host sent you. You don’t need an account.',
    invitedMessage: 'Add your name, then swipe to help pick the best photos. No account needed.',
    invitationLabel: 'Code or link',
    invitationPlaceholder: '6 characters',
    invalidInvitation: 'Enter the 6-character code, or paste the whole link.',
    paste: 'Paste',
    nothingToPaste: 'There’s no code or link to paste. Copy the invitation first.',
    linkAdded: 'Invitation link added',
    removeLink: 'Remove link',
    nameLabel: 'Your name',
    namePlaceholder: 'As the host knows you',
    nameRequired: 'Enter your name, so the host knows who voted.',
    privacy: 'Only the host sees your votes. Everyone sees your notes, with your name.',
    submit: 'Join review',
    failure: {
      closed: { title: 'This review is closed', message: 'Ask the host to reopen it.' },
      review_full: { title: 'This review is full', message: 'Ask the host to make room for you.' },
      join_rate_limited: {
        title: 'Too many wrong codes',
        message: 'Use the invitation link instead, or try the code again later.',
      },
      network_error: {
        title: 'No connection',
        message: 'You need to be online to join. After that, voting also works offline.',
      },
    },
  },
  status: {
    finished: 'Finished',
    roundWaiting: 'New round waiting',
    shortlistPublished: 'Shortlist ready',
  },
  progress: '%{votedCount} of %{photoCount} voted',
  roundLabel: 'Round %{roundNumber}',
  closesAt: 'Closes %{time}',
  hostHint: 'From the host',
  hostName: 'Host',
  noNotes: 'No notes yet. The host and the other reviewers can read what you write.',
  photoRemoved: 'No longer shared',
  earlierVote: { keep: 'You voted Keep before', skip: 'You voted Skip before' },
  sync: {
    offline: 'Offline',
    savedLocally: 'your votes are saved',
    votes: { one: '%{count} vote will send later', other: '%{count} votes will send later' },
    notes: { one: '%{count} note will send later', other: '%{count} notes will send later' },
    changes: { one: '%{count} change will send later', other: '%{count} changes will send later' },
  },
  image: {
    lowResolution: 'Low resolution for now',
    failed: 'This photo didn’t load',
    offlineTitle: 'Not downloaded yet',
    offlineMessage: 'It appears when you’re back online.',
  },
  download: {
    title: 'Download for offline',
    message:
      'Save every preview to keep voting without a connection. They’re removed from this phone when the review closes.',
    progress: '%{storedCount} of %{photoCount} saved',
    start: { one: 'Download %{count} photo', other: 'Download %{count} photos' },
    complete: 'Available offline',
    failedTitle: 'Some photos are still missing',
  },
  actions: {
    finish: 'Finish',
    finishAndTell: 'Finish and tell the host',
    voteOnRemaining: { one: 'Vote on %{count} more photo', other: 'Vote on %{count} more photos' },
    startRound: 'Start round %{roundNumber}',
    showAllPhotos: 'Show all photos',
    showShortlist: 'See the shortlist',
    enterCode: 'Enter a new code',
  },
  summary: {
    completeTitle: 'You voted on them all',
  },
  finishDialog: {
    title: 'Finish now?',
    message: {
      one: '%{count} photo has no vote from you. That’s fine: the host sees that you’re done, and you can come back until the review closes.',
      other:
        '%{count} photos have no vote from you. That’s fine: the host sees that you’re done, and you can come back until the review closes.',
    },
    cancel: 'Keep voting',
  },
  finished: {
    title: 'Thanks, %{name}!',
    message: 'The host has your votes. You can change them until the review closes.',
    unsentMessage:
      'Your votes are saved on this phone. They go to the host when the connection is back.',
  },
  round: {
    title: 'Round %{roundNumber} is waiting',
    message: {
      one: 'The host would like another look at %{count} photo. Your earlier vote counts until you change it.',
      other:
        'The host would like another look at %{count} photos. Your earlier votes count until you change them.',
    },
    firstVoteMessage: {
      one: 'The host needs your vote on %{count} photo to settle the shortlist.',
      other: 'The host needs your vote on %{count} photos to settle the shortlist.',
    },
  },
  shortlist: {
    title: 'The shortlist',
    readyTitle: 'The shortlist is ready',
    readyMessage: {
      one: 'The host picked %{count} photo, with your help.',
      other: 'The host picked %{count} photos, with your help.',
    },
    keptCount: { one: 'you voted for %{count}', other: 'you voted for %{count}' },
    keptPhotoLabel: 'Photo %{number}, you voted for it',
    emptyTitle: 'No shortlist yet',
    emptyMessage: 'It appears here when the host publishes it.',
  },
  closed: {
    title: 'This review is closed',
    message:
      'Voting has ended, and the previews were removed from this phone. If the host shares it again, use their new code or link.',
    missedVotes: {
      one: '%{count} vote missed the closing',
      other: '%{count} votes missed the closing',
    },
    missedNotes: {
      one: '%{count} note missed the closing',
      other: '%{count} notes missed the closing',
    },
    missedMessage: 'Your work is saved, and will send if the review reopens.',
  },
  empty: { title: 'No photos yet', message: 'They appear here as soon as the host uploads them.' },
  notFound: {
    title: 'You haven’t joined this review',
    message: 'It isn’t on this phone. You can join with the host’s code or link.',
  },
};
