export const map = {
  offline: 'Karte ist eventuell nicht aktuell',
  resizeSheet: 'Bereich vergrößern oder verkleinern',
  unavailable: 'Karte nicht verfügbar',
  unavailableHint: 'Alles andere funktioniert wie gewohnt.',
};
