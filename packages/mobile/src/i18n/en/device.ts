export const device = {
  channels: { rides: 'Rides and messages', location: 'Location sharing' },
};
