export const map = {
  offline: 'Karta možda nije ažurna',
  unavailable: 'Karta nije dostupna',
  unavailableHint: 'Sve ostalo radi kao i obično.',
};
