export const account = {
  title: 'Account',
  signIn: 'Sign in',
  signOut: 'Sign out',
  signOutDetail: 'Your household stays on this phone',
  createAccount: 'Create account',
  howItWorks: 'How sync works',
  manage: 'Manage',
  rowDetail: 'Optional. Syncs your household between phones.',
  rowExpired: 'You were signed out, so nothing is syncing.',
  intro: {
    title: 'Keep watch on every phone',
    body: 'An account is optional. Meercart works the same without one.',
    expiredTitle: 'You were signed out',
    expiredBody:
      'The password may have changed, or the account was deleted. Your household is still on this phone.',
  },
  syncs: {
    title: 'What syncs',
    detail:
      'Each member’s name, faith, diet, allergies and other profile choices.',
  },
  stays: {
    title: 'What stays on this phone',
    detail: 'Your history, saved products and label photos.',
  },
  asks: {
    title: 'No allergy is dropped unasked',
    detail: 'If another phone removes one, this phone checks with you first.',
  },
  form: {
    email: 'Email',
    password: 'Password',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    emailError: 'Enter an email address, like name@example.com.',
    passwordMissing: 'Enter your password.',
    passwordRule: 'Use at least {{count}} characters.',
    consent:
      'Your household’s names, faith, diet and allergies will be stored in your account.',
  },
  reset: {
    link: 'Forgot password?',
    title: 'Reset password',
    body: 'We’ll email you a link to choose a new password.',
    send: 'Send reset link',
    sentTitle: 'Check your email',
    sentBody: 'If {{email}} has an account, a link is on its way.',
    back: 'Back to sign in',
  },
  failures: {
    unreachable:
      'Couldn’t reach the account service. Check your connection and try again.',
    wrongCredentials: 'That email and password don’t match an account.',
    invalidEmail: 'That email address isn’t valid.',
    emailTaken: 'That email already has an account. Sign in instead.',
    weakPassword: 'That password is too easy to guess. Choose a longer one.',
    tooManyAttempts: 'Too many attempts. Wait a few minutes and try again.',
    disabled: 'This account has been disabled.',
    signedOut: 'You were signed out. Sign in and try again.',
    refused: 'The account service turned this down. Try again later.',
  },
  sync: {
    syncing: 'Syncing…',
    synced: 'Last sync: {{age}}',
    never: 'Not synced yet',
    asking: 'Choose who joins this account',
    now: 'Sync now',
    failed: 'Couldn’t sync',
    failures: {
      unreachable:
        'The account service didn’t answer. Your changes are kept on this phone.',
      tooLarge:
        'This household is too large. An account holds up to {{most}} members, so remove some or shorten their avoid lists.',
      storage: 'This phone may be out of space. Free some up and retry.',
    },
  },
  join: {
    title: 'Add this phone’s members?',
    body: 'Choose who joins {{email}}. Nothing has been sent yet.',
    inAccount: 'Already in the account',
    onPhone: 'On this phone',
    hint: 'A member who isn’t added is taken off this phone.',
    duplicate: 'The account already has this member',
    add_one: 'Add {{count}} member',
    add_other: 'Add {{count}} members',
    add_zero: 'Continue without adding',
    cancel: 'Cancel and sign out',
    confirmTitle: 'Remove {{names}} from this phone?',
    confirmBody:
      'Their needs will no longer be checked, and their allergens will raise no alerts.\n\n{{members}}',
    confirmLine: '{{name}}: {{needs}}',
    confirm: 'Remove from this phone',
  },
  held: {
    allergyTitle: 'Keep checking {{name}} for {{allergies}}?',
    allergyBody:
      'A change from another phone took {{allergies}} off this profile. This phone keeps checking until you decide.',
    allergyDrop: 'Remove {{allergies}}',
    memberTitle: 'Keep checking for {{name}}?',
    memberBody:
      'This member was removed on another phone. This phone keeps checking for {{allergies}} until you decide.',
    memberDrop: 'Remove member',
    keep: 'Keep checking',
    later: 'Decide later',
  },
  deletion: {
    title: 'Delete account',
    body: 'This deletes {{email}} and the household stored in it, for good.',
    keptTitle: 'This phone keeps its data',
    keptBody:
      'To remove that too, use Clear all data in Settings. A Premium subscription continues until you cancel it in the app store.',
    passwordHint: 'Enter your password to confirm.',
    confirm: 'Delete account for good',
    doneTitle: 'Account deleted',
    doneBody:
      'Everything stored in it is gone. Your household is still on this phone.',
    done: 'Done',
  },
};
