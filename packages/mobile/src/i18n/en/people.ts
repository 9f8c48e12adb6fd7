export const people = {
  greeting: 'Hi, {{name}}',
  greetingWithoutName: 'Welcome',
  unnamed: 'Unnamed participant',
  roles: {
    rider: 'Rider',
    driver: 'Driver',
    coordinator: 'Coordinator',
    organizer: 'Organizer',
  },
};
