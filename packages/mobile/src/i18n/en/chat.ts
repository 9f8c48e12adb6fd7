export const chat = {
  title: 'Chat',
  dispatch: 'Dispatch',
  dispatchHint: 'Questions about this ride?',
  cannotCall: 'This device can’t make calls',
  message: 'Message',
  send: 'Send',
  sending: 'Sending…',
  notSent: 'Not sent. {{reason}}',
  discard: 'Discard',
  tooLong: 'This message is too long: {{length}}/{{maxLength}}',
  messageDeleted: 'Message deleted',
  unavailable: 'Chat unavailable',
  earlierMessagesOffline: 'Earlier messages will load when you’re back online.',
  readers: {
    withDriver: 'Dispatch can also read and reply here.',
    withoutDriver: 'Dispatch reads this chat. Your driver joins once assigned.',
    forDispatcher: 'The rider, the driver and all dispatchers can read this.',
  },
  quickReplies: {
    at_stop: 'I’m at the stop',
    two_minutes: '2 minutes',
    where_are_you: 'Where are you?',
    running_late: 'I’m running late',
    on_my_way: 'On my way',
    finding_driver: 'We’re finding a driver',
    driver_delayed: 'The driver is delayed',
    thank_you: 'Thank you',
  },
};

export const chatErrors = {
  chat_closed: 'This chat closed 24 hours after the ride ended.',
};
