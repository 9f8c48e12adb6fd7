export const chat = {
  title: 'Chat',
  dispatch: 'Disposition',
  dispatchHint: 'Fragen zu dieser Fahrt?',
  cannotCall: 'Anrufe sind auf diesem Gerät nicht möglich',
  message: 'Nachricht',
  send: 'Senden',
  sending: 'Wird gesendet …',
  notSent: 'Nicht gesendet. {{reason}}',
  discard: 'Verwerfen',
  tooLong: 'Die Nachricht ist zu lang: {{length}}/{{maxLength}}',
  messageDeleted: 'Nachricht gelöscht',
  unavailable: 'Chat nicht verfügbar',
  earlierMessagesOffline:
    'Frühere Nachrichten werden geladen, sobald Sie wieder online sind.',
  readers: {
    withDriver: 'Auch die Disposition kann hier mitlesen und antworten.',
    withoutDriver:
      'Die Disposition liest diesen Chat. Ihr Fahrer kommt nach der Zuweisung dazu.',
    forDispatcher:
      'Fahrgast, Fahrer und die gesamte Disposition lesen hier mit.',
  },
  quickReplies: {
    at_stop: 'Ich bin an der Haltestelle',
    two_minutes: '2 Minuten',
    where_are_you: 'Wo sind Sie?',
    running_late: 'Ich verspäte mich',
    on_my_way: 'Ich bin unterwegs',
    finding_driver: 'Wir suchen einen Fahrer',
    driver_delayed: 'Der Fahrer verspätet sich',
    thank_you: 'Danke',
  },
};

export const chatErrors = {
  chat_closed: 'Dieser Chat wurde 24 Stunden nach Fahrtende geschlossen.',
};
