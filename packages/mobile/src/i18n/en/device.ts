export const device = {
  channels: { rides: 'Rides and messages', location: 'Location sharing' },
  picker: { confirm: 'Done', cancel: 'Cancel' },
};
