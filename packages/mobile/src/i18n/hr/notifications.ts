export const notifications = {
  titles: {
    ride_booked: 'Za Vas je rezervirana vožnja',
    driver_assigned: 'Imate vozača',
    driver_changed: 'Imate novog vozača',
    driver_unassigned: 'Tražimo Vam drugog vozača',
    vehicle_changed: 'Vozilo je promijenjeno',
    ride_assigned: 'Nova vožnja za Vas',
    ride_revoked: 'Vožnja je uklonjena s Vašeg popisa',
    ride_edited: 'Dispečer je izmijenio Vašu vožnju',
    ride_cancelled: 'Vaša je vožnja otkazana',
    no_show: 'Vozač Vas nije pronašao',
    message: 'Nova poruka',
    announcement: 'Objava',
  },
  reminderTitle: 'Podsjetnik: vožnja rezervirana za {{time}}',
  reminderBody: '{{route}}. Dodirnite za trenutačni status.',
};
