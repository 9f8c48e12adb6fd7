export const notifications = {
  titles: {
    ride_booked: 'Eine Fahrt wurde für Sie gebucht',
    driver_assigned: 'Ihr Fahrer steht fest',
    driver_changed: 'Sie haben einen neuen Fahrer',
    driver_unassigned: 'Wir suchen einen anderen Fahrer',
    vehicle_changed: 'Das Fahrzeug hat sich geändert',
    ride_assigned: 'Neue Fahrt für Sie',
    ride_revoked: 'Eine Fahrt entfällt für Sie',
    ride_edited: 'Die Disposition hat Ihre Fahrt geändert',
    ride_cancelled: 'Ihre Fahrt wurde storniert',
    no_show: 'Der Fahrer hat Sie nicht angetroffen',
    message: 'Neue Nachricht',
    announcement: 'Durchsage',
  },
  reminderTitle: 'Erinnerung: Fahrt für {{time}} gebucht',
  reminderBody: '{{route}}. Tippen Sie für den aktuellen Stand.',
};
