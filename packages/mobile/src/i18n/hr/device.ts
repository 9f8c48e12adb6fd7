export const device = {
  channels: { rides: 'Vožnje i poruke', location: 'Dijeljenje lokacije' },
};
