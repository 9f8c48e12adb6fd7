export const map = {
  offline: 'Map may be out of date',
  resizeSheet: 'Expand or collapse the panel',
  unavailable: 'Map unavailable',
  unavailableHint: 'Everything else works as usual.',
};
