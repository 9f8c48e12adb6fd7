export const device = {
  channels: { rides: 'Fahrten und Nachrichten', location: 'Standortfreigabe' },
  picker: { confirm: 'Fertig', cancel: 'Abbrechen' },
};
