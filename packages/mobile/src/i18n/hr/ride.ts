export const ride = {
  stopKinds: {
    hotel: 'Hotel',
    venue: 'Borilište',
    airport: 'Zračna luka',
    other: 'Ostalo',
  },
  status: {
    requested: 'Zatraženo',
    assigned: 'Vozač dodijeljen',
    picked_up: 'Preuzeto',
    arrived: 'Na odredištu',
    cancelled: 'Otkazano',
    no_show: 'Nedolazak',
  },
  call: 'Nazovi: {{name}}',
  chooseStop: 'Odaberite stajalište',
  from: 'Polazište',
  to: 'Odredište',
  openChat: 'Otvori razgovor',
  overCapacity: 'Kapacitet je premašen: {{load}} od {{capacity}}',
  passengerCount_one: '{{count}} putnik',
  passengerCount_few: '{{count}} putnika',
  passengerCount_other: '{{count}} putnika',
  plate: 'Registarska oznaka {{plate}}',
  progress: 'Tijek vožnje: {{status}}',
  route: 'Polazište: {{fromName}}, odredište: {{toName}}',
  seatsTaken: 'Zauzeta mjesta: {{load}} od {{capacity}}',
  swapStops: 'Zamijeni polazište i odredište',
  upcomingStep: '{{label}}: još ne',
};

export const rideErrors = {
  same_stops: 'Odaberite dva različita stajališta.',
  too_many_passengers: 'Najveći broj putnika po zahtjevu: {{limit}}.',
  outside_service_hours: 'U to vrijeme nema prijevoza.',
  time_in_past: 'To je vrijeme već prošlo.',
  open_ride_exists:
    'Već postoji otvorena vožnja. Najprije je treba završiti ili otkazati.',
  ride_already_taken: 'Vožnja je već preuzeta',
  invalid_ride_status: 'Status vožnje se promijenio pa to više nije moguće.',
  invalid_ride_status_cancelled: 'Ova je vožnja otkazana.',
  not_ride_driver: 'Ova Vam vožnja više nije dodijeljena.',
  version_conflict:
    'Netko je upravo promijenio ovu vožnju. Provjerite je i pokušajte ponovno.',
  client_id_reused: 'Ovo je već poslano.',
  capacity_exceeded:
    'Nema dovoljno mjesta. Potrebno: {{passengerCount}}, slobodno: {{freeSeatCount}}.',
  driver_required: 'Odaberite vozača za ovo vozilo.',
  vehicle_required: 'Odaberite vozilo za ovog vozača.',
};
