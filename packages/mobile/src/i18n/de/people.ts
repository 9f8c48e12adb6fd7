export const people = {
  greeting: 'Hallo, {{name}}',
  greetingWithoutName: 'Willkommen',
  unnamed: 'Person ohne Namen',
  roles: {
    rider: 'Fahrgast',
    driver: 'Fahrer',
    coordinator: 'Koordinator',
    organizer: 'Veranstalter',
  },
};
