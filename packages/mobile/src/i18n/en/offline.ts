export const offline = {
  changesPending: 'Offline — changes pending',
  lastKnownData: 'Offline — showing saved data',
};
