export const offline = {
  changesPending: 'Offline – Änderungen ausstehend',
  lastKnownData: 'Offline – gespeicherte Daten',
  waitingToSync: 'Noch nicht gesendet',
  blocked:
    'Das Senden schlägt immer wieder fehl und hält Ihre späteren Änderungen auf.',
  dismiss: 'Ausblenden',
  discard: 'Verwerfen',
  failedMessage: 'Nachricht nicht gesendet: „{{text}}“',
  failedActions: {
    claim: 'Übernahme fehlgeschlagen: {{route}}',
    'pick-up': 'Abholung nicht gespeichert: {{route}}',
    arrive: 'Ankunft nicht gespeichert: {{route}}',
    'no-show': '„Nicht erschienen“ nicht gespeichert: {{route}}',
    cancel: 'Stornierung fehlgeschlagen: {{route}}',
  },
};
