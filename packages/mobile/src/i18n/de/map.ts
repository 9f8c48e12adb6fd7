export const map = {
  offline: 'Karte ist eventuell nicht aktuell',
  unavailable: 'Karte nicht verfügbar',
  unavailableHint: 'Alles andere funktioniert wie gewohnt.',
};
