export const forms = {
  save: 'Save',
  delete: 'Delete',
  deleteTitle: 'Delete “{{name}}”?',
  discard: 'Discard changes',
  discardTitle: 'Leave without saving?',
  discardBody: 'What you entered here will be lost.',
  keepEditing: 'Keep editing',
  needsConnection: 'This needs a connection. Your input stays here.',
};
