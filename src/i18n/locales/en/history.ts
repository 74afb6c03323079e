export const historyMessages = {
  chooseProject: 'Choose a project',
  filterLabel: 'Show',
  filters: {
    all: 'All',
    decision: 'Decisions',
    vote: 'Votes',
    ai_run: 'AI reviews',
    export: 'Exports',
  },
  empty: {
    noProjects: {
      title: 'No history yet',
      message: 'Start a project, and every decision, vote, AI review and export will appear here.',
    },
    all: {
      title: 'Nothing has happened yet',
      message: 'Keep or skip a photo, and this project’s story starts here.',
      action: 'Review photos',
    },
    decision: {
      title: 'No decisions yet',
      message: 'The photos you keep and skip will appear here.',
      action: 'Review photos',
    },
    vote: {
      title: 'No votes yet',
      message: 'Invite people, and you’ll see who voted on what and when.',
      action: 'Invite people',
    },
    ai_run: {
      title: 'No AI reviews yet',
      message: 'Run one to find blurry photos and similar shots.',
      action: 'Open AI review',
    },
    export: {
      title: 'No exports yet',
      message: 'Every album, ZIP and CSV you make will be listed here.',
      action: 'Open Export',
    },
  },
  decision: {
    keptAndSkipped: 'Kept %{keep}, skipped %{skip}',
    title: {
      keep: { one: 'Kept %{count} photo', other: 'Kept %{count} photos' },
      skip: { one: 'Skipped %{count} photo', other: 'Skipped %{count} photos' },
      undone: { one: 'Undid %{count} decision', other: 'Undid %{count} decisions' },
      withdrawn: { one: 'Cleared %{count} decision', other: 'Cleared %{count} decisions' },
    },
    counts: { undone: '%{photoCount} undone', withdrawn: '%{photoCount} cleared' },
    outcomes: { keep: 'Kept', skip: 'Skipped', undone: 'Undone', withdrawn: 'Cleared' },
    none: 'Undecided',
  },
  vote: {
    title: { one: '%{name} voted on %{count} photo', other: '%{name} voted on %{count} photos' },
    withdrawnTitle: {
      one: '%{name} took back %{count} vote',
      other: '%{name} took back %{count} votes',
    },
    round: 'Round %{roundNumber}',
    withdrawnCount: '%{photoCount} taken back',
    outcomes: { keep: 'Voted keep', skip: 'Voted skip', undone: 'Undone', withdrawn: 'Taken back' },
    none: 'No vote',
  },
  aiRun: {
    device: 'On-device AI review',
    cloud: 'Cloud AI review',
    blurryCount: { one: '%{count} blurry', other: '%{count} blurry' },
    groupCount: { one: '%{count} similar group', other: '%{count} similar groups' },
  },
  export: {
    album: 'Saved an album',
    zip: 'Exported a ZIP',
    csv: 'Exported a CSV',
    omittedCount: '%{photoCount} left out',
  },
  run: {
    changed: 'Changed',
    now: 'Now',
    notFoundTitle: 'This entry doesn’t exist',
    notFoundMessage: 'You’ll find everything that happened in History.',
    openHistory: 'Open History',
  },
};
