export const notifications = {
  titles: {
    ride_booked: 'A ride was booked for you',
    driver_assigned: 'You have a driver',
    driver_changed: 'You have a new driver',
    driver_unassigned: 'We’re finding you another driver',
    vehicle_changed: 'The vehicle has changed',
    ride_assigned: 'New ride for you',
    ride_revoked: 'A ride was taken off your list',
    ride_edited: 'Dispatch changed your ride',
    ride_cancelled: 'Your ride was cancelled',
    no_show: 'The driver couldn’t find you',
    message: 'New message',
    announcement: 'Announcement',
  },
  reminderTitle: 'Reminder: ride booked for {{time}}',
  reminderBody: '{{route}}. Tap to see its current status.',
};
