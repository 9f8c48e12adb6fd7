export const device = {
  channels: { rides: 'Fahrten und Nachrichten', location: 'Standortfreigabe' },
};
