export const auth = {
  headline: 'Your ride to\nevery match.',
  tagline: 'Request, follow and coordinate transport at your event.',
  continueWith: 'Continue with {{provider}}',
  accessNote: 'Access is granted by your event organizer.',
  noAccess: 'No access',
  invitationTitle: 'You need an invitation',
  invitationBody:
    'Access comes from your event organizer. Enter the 8-character code they gave you.',
  deactivatedTitle: 'Your access has ended',
  deactivatedBody:
    'The organizer of {{eventName}} has turned off your access. Ask them to restore it, or enter the code of another event.',
  joinTitle: 'Join another event',
  inviteCode: 'Invite code',
  codeIncomplete: 'Enter all 8 characters.',
  join: 'Join event',
  signedInAs: 'Signed in as {{account}}',
  yourEvents: 'Your events',
  enterCode: 'Enter invite code',
  eventDay: 'Day {{dayNumber}} of {{dayCount}}',
  phases: {
    current: 'Happening now',
    upcoming: 'Upcoming',
    past: 'Finished',
  },
};

export const authErrors = {
  unauthenticated: 'Your session has ended. Sign in again.',
  invalid_id_token:
    'Sign-in didn’t work. Check that your phone’s date and time are right, then try again.',
  no_access: 'You don’t have access to this event. Ask its organizer.',
  role_forbidden: 'Your role doesn’t allow this.',
  invalid_code:
    'This code isn’t valid. Check it, or ask your organizer for a new one.',
  code_already_used: 'This code has already been used.',
  already_member:
    'You’ve already joined this event with your own invitation. This code belongs to someone else.',
  last_organizer: 'The event needs at least one active organizer.',
  role_in_use: 'The role can’t change during an open ride or while on duty.',
};
