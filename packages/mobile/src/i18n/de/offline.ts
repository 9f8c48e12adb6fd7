export const offline = {
  changesPending: 'Offline — Änderungen ausstehend',
  lastKnownData: 'Offline — gespeicherte Daten',
};
