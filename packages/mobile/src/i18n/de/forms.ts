export const forms = {
  save: 'Speichern',
  delete: 'Löschen',
  deleteTitle: '„{{name}}“ löschen?',
  discard: 'Änderungen verwerfen',
  discardTitle: 'Ohne Speichern verlassen?',
  discardBody: 'Ihre Eingaben gehen verloren.',
  keepEditing: 'Weiter bearbeiten',
  needsConnection:
    'Dafür ist eine Verbindung nötig. Ihre Eingaben bleiben erhalten.',
};
