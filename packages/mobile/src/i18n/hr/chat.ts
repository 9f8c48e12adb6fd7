export const chat = {
  title: 'Razgovor',
  dispatch: 'Dispečer',
  dispatchHint: 'Imate pitanje o vožnji?',
  cannotCall: 'Ovaj uređaj ne podržava pozive',
  message: 'Poruka',
  send: 'Pošalji',
  sending: 'Slanje…',
  notSent: 'Nije poslano. {{reason}}',
  discard: 'Odbaci',
  tooLong: 'Poruka je preduga: {{length}}/{{maxLength}}',
  messageDeleted: 'Poruka je izbrisana',
  unavailable: 'Razgovor nije dostupan',
  earlierMessagesOffline: 'Ranije poruke učitat će se kad se veza vrati.',
  readers: {
    withDriver: 'I dispečeri ovdje mogu čitati i odgovarati.',
    withoutDriver:
      'Ovaj razgovor čitaju dispečeri. Vozač se pridružuje nakon dodjele.',
    forDispatcher: 'Ovo mogu čitati putnik, vozač i svi dispečeri.',
  },
  quickReplies: {
    at_stop: 'Na stajalištu sam',
    two_minutes: '2 minute',
    where_are_you: 'Gdje ste?',
    running_late: 'Malo kasnim',
    on_my_way: 'Na putu sam',
    finding_driver: 'Tražimo vozača',
    driver_delayed: 'Vozač kasni',
    thank_you: 'Hvala',
  },
};

export const chatErrors = {
  chat_closed: 'Razgovor je zatvoren 24 sata nakon završetka vožnje.',
};
