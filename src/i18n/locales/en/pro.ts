export const proMessages = {
  accessCode: 'Access code',
  row: {
    offerDescription: 'Cloud AI, export and history',
    holderDescription: 'See your access code',
    active: 'Active',
  },
  signOutNotice: 'Your Pro purchase belongs to this account. It comes back when you sign in again.',
  locked: {
    unlock: 'Unlock with Pro',
    footnote: 'Pay once, or redeem a code',
  },
  features: {
    cloudAi: {
      name: 'Cloud AI review',
      summary: 'Closed eyes, soft faces, best shot',
      location: 'Under AI review in a project',
      continue: 'Continue to AI review',
    },
    export: {
      name: 'Album, CSV, ZIP export',
      summary: 'Your kept photos in full quality',
      location: 'Under Export in a project',
      lockedTitle: 'Take your shortlist anywhere',
      lockedMessage:
        'Save the photos you kept as an album, a spreadsheet with the votes, or a ZIP of the originals.',
      continue: 'Continue to Export',
    },
    history: {
      name: 'Review history',
      summary: 'Every decision and vote, by day',
      location: 'In the History tab',
      lockedTitle: 'See how it came together',
      lockedMessage:
        'Every decision, vote, AI review and export, day by day. What you’ve done so far is already saved.',
      continue: 'Continue to History',
    },
  },
  plans: {
    free: 'Free',
    pro: 'Pro',
    review: 'Review and vote together',
    deviceHints: 'On-device hints',
    inBoth: 'Included in Free and Pro',
    proOnly: 'Only in Pro',
  },
  offer: {
    title: 'From shortlist\nto finished album',
    message: 'Pay once, and share it with %{phoneCount} more phones.',
    buy: 'Buy Pro',
    buyForPrice: 'Buy Pro · %{price}',
    confirmPurchase: 'Finish unlocking',
    restore: 'Restore',
    running: {
      purchase: 'Completing purchase…',
      restore: 'Looking for your purchase…',
    },
    signedOutFootnote: 'No subscription. Buying needs a quick sign-in by email.',
    signedInFootnote: 'No subscription. Pro is added to %{email}.',
  },
  notices: {
    offline: {
      title: 'You’re offline',
      message: 'Connect to buy Pro or redeem a code.',
    },
    storeUnavailable: {
      title: 'Purchases are unavailable',
      message: 'Try again later, or redeem a code.',
    },
    pending: {
      title: 'Waiting for approval',
      message: 'Pro unlocks when the payment goes through.',
    },
    unconfirmed: {
      title: 'Payment received',
      message: 'We couldn’t unlock Pro yet and will keep trying. You won’t be charged again.',
    },
    cancelled: {
      title: 'Purchase canceled',
      message: 'You weren’t charged.',
    },
    refused: {
      title: 'The store declined the payment',
      message: 'Check your payment method and try again.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      message: 'Bought Pro before? Use the same store account or email as you did then.',
    },
  },
  success: {
    title: 'Pro is unlocked',
    message: 'It’s ready in all your projects.',
    showCode: 'See my access code',
  },
  holder: {
    title: 'You have Pro',
    source: {
      purchase: 'It works on every phone where you sign in.',
      code: 'Unlocked on this phone with an access code.',
    },
    copyCode: 'Copy access code %{code}',
    codeCopied: 'Access code copied',
    usesLeft: {
      one: '%{remainingCount} of %{count} use left',
      other: '%{remainingCount} of %{count} uses left',
    },
    codeExplanation: 'Each use unlocks Pro on one more phone, with no account needed.',
    codeUsedUp: 'This code can’t unlock more phones. Everyone who redeemed it keeps Pro.',
    offline: 'You’re offline. Pro still works, but the uses left may be out of date.',
    shareCode: 'Share my access code',
    shareMessage:
      'Here’s my access code for Shortroll Pro:\n\n%{code}\n\nIn Shortroll, open Settings > Shortroll Pro > Redeem code, and paste this message.',
  },
  redeem: {
    label: 'Redeem code',
    title: 'Redeem an access code',
    message: 'Unlock Pro on this phone with a code that someone shared. You don’t need an account.',
    placeholder: '%{length} characters',
    clear: 'Clear code',
    paste: 'Paste',
    pasteHint: 'You can paste the whole message. We’ll find the code.',
    nothingToPaste: 'No access code on the clipboard. Copy it first.',
    submit: 'Unlock Pro',
    limitTitle: 'Code limit reached',
    limitMessage:
      'This code can’t unlock any more phones. Ask for a different code, or go back to buy Pro.',
  },
};
