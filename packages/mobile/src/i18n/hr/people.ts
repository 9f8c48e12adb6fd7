export const people = {
  greeting: 'Pozdrav, {{name}}',
  greetingWithoutName: 'Dobro došli',
  unnamed: 'Sudionik bez imena',
  roles: {
    rider: 'Putnik',
    driver: 'Vozač',
    coordinator: 'Koordinator',
    organizer: 'Organizator',
  },
};
