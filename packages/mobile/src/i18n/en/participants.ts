export const participants = {
  title: 'Participants',
  count_one: '{{count}} participant',
  count_other: '{{count}} participants',
  search: 'Search name or email',
  noResults: 'Nobody matches this search and these filters.',
  showEveryone: 'Show everyone',
  emptyTitle: 'Only you so far',
  emptyBody:
    'Invite the riders, drivers and coordinators of your event. Each gets a personal code.',
  invite: 'Invite participant',
  all: 'All',
  fields: {
    name: 'Name',
    email: 'Email',
    phone: 'Phone',
    locale: 'Email language',
    role: 'Role',
    status: 'Status',
    group: 'Group',
    groups: 'Groups',
    account: 'Signed in as',
  },
  statuses: {
    not_mailed: 'Not emailed',
    invited: 'Invited',
    undeliverable: 'Email not delivered',
    code_revoked: 'Code revoked',
    joined: 'Joined',
    deactivated: 'Deactivated',
    deletion_requested: 'Deletion requested',
  },
  roleDescriptions: {
    rider: 'Requests rides',
    driver: 'Goes on duty and takes rides',
    coordinator: 'Dispatches rides and vehicles',
    organizer: 'Manages the event and can dispatch',
  },
  noGroups: 'No groups',
  form: {
    editTitle: 'Edit participant',
    optional: 'Optional',
    emailHint:
      'The invitation goes here. Without an address, you pass the code on yourself.',
    emailInvalid: 'Enter an address such as ana.kovac@example.com.',
    emailChangeHint:
      'A changed address gets a new code, and the old code stops working.',
    send: 'Send invitation',
    create: 'Create invite code',
  },
  detail: {
    title: 'Participant',
    call: 'Call {{phone}}',
    deletionTitle: 'Deletion requested on {{date}}',
    deletionBody:
      'Unless they withdraw the request, their personal data is erased on {{date}}. Their rides stay, without a name.',
  },
  invitation: {
    code: 'Personal code',
    codeHint: 'It works once, and only this person should get it.',
    share: 'Share code',
    shareText:
      'Your invitation: {{eventName}}\nPersonal code for the Vozi app: {{code}}\n{{url}}',
    send: 'Send email',
    resend: 'Resend email',
    resent: 'The invitation is on its way',
    undeliverableTitle: 'The invitation could not be delivered',
    undeliverableBody:
      'The mail server refused the email to {{email}}. Correct the address, resend the email or share the code yourself.',
    revoke: 'Revoke code',
    revokeTitle: 'Revoke the code {{code}}?',
    revokeBody:
      'It stops working at once. The participant stays on your list, and you can issue a new code.',
    missingTitle: 'No valid code',
    missingBody: 'This person needs a new code to join.',
    issue: 'Issue new code',
  },
  unsent: {
    count_one: '{{count}} invitation has not been emailed yet.',
    count_other: '{{count}} invitations have not been emailed yet.',
    send: 'Send now',
    confirmTitle_one: 'Send {{count}} invitation?',
    confirmTitle_other: 'Send {{count}} invitations?',
    confirmBody:
      'Everyone in the event who has an address and has not been emailed their personal code gets it now.',
    confirm: 'Send',
    sent: 'The invitations are on their way',
  },
  access: {
    deactivate: 'Deactivate',
    deactivateTitle: 'Deactivate {{name}}?',
    consequences: {
      rider:
        'They lose access at once. A ride that hasn’t started is cancelled.',
      driver:
        'They lose access at once. Their duty ends, and their rides go back to dispatch.',
      coordinator: 'They lose access at once and can no longer dispatch.',
      organizer: 'Access ends at once. Only another organizer can restore it.',
    },
    reactivate: 'Reactivate',
    erase: 'Delete participant',
    eraseBody:
      'Their name, contact details and code are erased for good. A ride that hasn’t started is cancelled; past rides stay, without a name.',
  },
  groups: {
    title: 'Groups',
    emptyTitle: 'No groups yet',
    emptyBody:
      'Add teams, officials or volunteers, so that each sees its own matches and announcements.',
    add: 'Add group',
    edit: 'Edit group',
    name: 'Group name',
    delete: 'Delete group',
    deleteBody:
      'Its members stay in the event, but no longer see this group’s matches. Its announcements are deleted.',
    memberCount_one: '{{count}} member',
    memberCount_other: '{{count}} members',
    noMembersTitle: 'No members yet',
    noMembersBody: 'Choose the participants who belong to this group.',
    addMembers: 'Add members',
    addMember: 'Add {{name}}',
    removeMember: 'Remove {{name}}',
  },
};

export const participantsErrors = {
  participant_joined: 'This person has already joined the event.',
  participant_deactivated:
    'This participant is deactivated. Reactivate them first.',
  invitation_not_sendable: 'Sending needs an email address and a valid code.',
  group_name_taken: 'Another group already has this name.',
  group_in_use:
    'Matches for this group alone: {{matchCount}}, starting with “{{matchTitle}}”. Change their groups or delete them first.',
};
