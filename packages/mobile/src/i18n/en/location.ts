export const location = {
  age: 'Updated {{age}} ago',
  seconds: '{{seconds}} s',
  unavailable: 'Location unavailable',
  markers: {
    lastKnownVehicle: 'Vehicle’s last known location',
    rider: 'Rider’s location',
    vehicle: 'Vehicle’s location',
  },
  notice: {
    title: 'Sharing your location',
    body: 'Sharing stops when your duty or ride ends.',
  },
  share: {
    title: 'Share my location',
    hint: 'With driver and dispatch, this ride only',
    offline: 'You need a connection to change this',
    denied: 'Location unavailable. Allow Vozi to use your location.',
    unavailable: 'Location unavailable. Check that location is turned on.',
    openSettings: 'Open settings',
  },
};
