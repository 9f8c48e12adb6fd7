export const offline = {
  changesPending: 'Offline — changes pending',
  lastKnownData: 'Offline — showing saved data',
  waitingToSync: 'Waiting to sync',
  blocked: 'This keeps failing and holds up your later changes.',
  dismiss: 'Dismiss',
  discard: 'Discard',
  failedMessage: 'Message not sent: “{{text}}”',
  failedActions: {
    claim: 'Claim failed: {{route}}',
    'pick-up': 'Pickup not saved: {{route}}',
    arrive: 'Arrival not saved: {{route}}',
    'no-show': 'No-show not saved: {{route}}',
    cancel: 'Cancellation failed: {{route}}',
  },
};
