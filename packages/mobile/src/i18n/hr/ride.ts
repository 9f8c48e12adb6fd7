export const ride = {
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

export const rideErrors = {};
