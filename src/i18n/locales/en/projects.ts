export const projectsMessages = {
  joinReview: 'Join review',
  offlineRefresh: 'You’re offline. Reviews will update when you reconnect.',
  empty: {
    title: 'No projects yet',
    message: 'Pick the photos from an event, swipe through them, and choose the best together.',
  },
  status: {
    local: 'Only on this phone',
    uploading: 'Uploading',
    interrupted: 'Upload interrupted',
    shared: 'Open for review',
    reviewing: { one: '%{count} reviewing', other: '%{count} reviewing' },
    joined: 'Joined',
    closed: 'Review closed',
  },
  counts: {
    kept: { one: '%{count} kept', other: '%{count} kept' },
    skipped: { one: '%{count} skipped', other: '%{count} skipped' },
    undecided: { one: '%{count} undecided', other: '%{count} undecided' },
    progress: '%{percent} decided',
  },
  menu: {
    open: 'Options for %{title}',
    rename: 'Rename',
    delete: 'Delete project',
    remove: 'Remove from this phone',
  },
  titleField: { label: 'Title', placeholder: 'Wedding, birthday, trip…' },
  renameTitle: 'Rename project',
  deletion: {
    title: 'Delete “%{title}”?',
    localMessage: 'Your decisions in this project will be lost. Your photos stay in your library.',
    sharedMessage:
      'Your decisions, the review link, and all previews, votes and notes will be deleted for everyone. Your photos stay in your library.',
    done: 'Project deleted',
    pendingTitle: { one: 'Cloud deletion pending', other: '%{count} cloud deletions pending' },
    pendingMessage:
      'Reviewers can still see the previews until this phone reaches Shortroll. We’ll keep trying.',
    signInMessage:
      'Reviewers can still see the previews until you sign in with the account that shared them.',
    signIn: 'Sign in',
  },
  removal: {
    title: 'Remove “%{title}”?',
    message: 'It’s only removed from this phone. The host keeps the votes and notes you’ve sent.',
    unsentWarning: {
      one: '%{count} unsent vote or note will be lost.',
      other: '%{count} unsent votes and notes will be lost.',
    },
    confirm: 'Remove',
    done: 'Review removed',
  },
  unsent: {
    title: {
      one: '%{count} vote or note not sent yet',
      other: '%{count} votes and notes not sent yet',
    },
    message: 'Everything is saved on this phone and will send when the connection is back.',
  },
  create: {
    prompt: 'Select photos to start',
    confirm: { one: 'Start with %{count} photo', other: 'Start with %{count} photos' },
  },
  addPhotos: {
    title: 'Add photos',
    prompt: 'Select photos to add',
    confirm: { one: 'Add %{count} photo', other: 'Add %{count} photos' },
    done: { one: '%{count} photo added', other: '%{count} photos added' },
    fullTitle: 'This project is full',
    fullMessage: 'A project holds up to %{limit} photos. Start a new project for the rest.',
  },
};
