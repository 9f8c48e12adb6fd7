export const map = {
  offline: 'Karta možda nije ažurna',
  resizeSheet: 'Proširi ili sažmi prikaz',
  unavailable: 'Karta nije dostupna',
  unavailableHint: 'Sve ostalo radi kao i obično.',
};
