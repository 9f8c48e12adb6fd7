export const settings = {
  title: 'Settings',
  signOut: 'Sign out',
  signOutAnyway: 'Sign out anyway',
  unsentTitle: 'Not everything has been sent',
  unsentBody_one:
    '{{count}} change is waiting for a connection. Signing out deletes it.',
  unsentBody_other:
    '{{count}} changes are waiting for a connection. Signing out deletes them.',
};

export const settingsErrors = {};
