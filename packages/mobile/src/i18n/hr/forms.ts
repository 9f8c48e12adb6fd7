export const forms = {
  save: 'Spremi',
  delete: 'Izbriši',
  deleteTitle: 'Izbrisati „{{name}}”?',
  discard: 'Odbaci promjene',
  discardTitle: 'Izaći bez spremanja?',
  discardBody: 'Ono što ste ovdje unijeli bit će izgubljeno.',
  keepEditing: 'Nastavi uređivati',
  needsConnection: 'Za ovo je potrebna veza. Vaš unos ostaje ovdje.',
};
