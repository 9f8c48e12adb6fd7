export const map = {
  offline: 'Map may be out of date',
  unavailable: 'Map unavailable',
  unavailableHint: 'Everything else works as usual.',
};
