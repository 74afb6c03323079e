export const accountMessages = {
  signIn: 'Sign in',
  signInDescription: 'Only needed to share or to buy Pro',
  signedIn: 'Signed in',
  offline: 'You’re offline. Connect to the internet to continue.',
  email: {
    title: {
      share: 'Sign in to share',
      pro: 'Sign in to get Pro',
      account: 'Sign in to Shortroll',
    },
    message: 'No password. We’ll email you a 6-digit code, and create your account if you’re new.',
    expiredTitle: 'You were signed out',
    expiredMessage: 'Sign in again to continue where you left off.',
    label: 'Email',
    placeholder: 'name@example.com',
    privacy: 'Reviewers never see your email, and they don’t need an account.',
    submit: 'Send code',
  },
  code: {
    title: 'Check your email',
    message: 'We sent a code to %{email}. It works for %{minutes} minutes.',
    label: '6-digit code',
    resend: 'Send a new code',
    resendCountdown: 'Send a new code in %{seconds} s',
    resent: 'New code sent',
    changeEmail: 'Use a different email',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message:
      'Your projects stay on this phone and shared reviews stay open. New votes arrive when you sign in again.',
    pendingDeletions: {
      one: '%{count} deleted review is still in the cloud. If you sign out now, it stays there until you sign in again.',
      other:
        '%{count} deleted reviews are still in the cloud. If you sign out now, they stay there until you sign in again.',
    },
  },
  deletion: {
    deletedTitle: 'Deleted for good',
    retainedTitle: 'Stays on this phone',
    items: {
      account: 'Your account and email address',
      shares: 'Every review link and code',
      previews: 'All uploaded previews',
      feedback: 'Votes and notes in the cloud',
      originals: 'Your original photos',
      projects: 'Your projects and decisions',
      receivedFeedback: 'Votes and notes already received',
    },
    confirmMessage: 'Reviewers lose access at once. This can’t be undone.',
    cloudData: {
      label: 'Delete cloud data',
      message: 'Remove everything you’ve uploaded to Shortroll. Your account and Pro stay.',
      confirmTitle: 'Delete your cloud data?',
      done: 'Cloud data deleted',
    },
    account: {
      label: 'Delete account',
      message:
        'Remove your account and everything you’ve uploaded. If you bought Pro, you can restore it later with a new account.',
      confirmTitle: 'Delete your account?',
      done: 'Account deleted',
    },
  },
};
