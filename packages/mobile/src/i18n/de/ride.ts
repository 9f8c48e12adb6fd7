export const ride = {
  status: {
    requested: 'Angefragt',
    assigned: 'Fahrer zugewiesen',
    picked_up: 'Abgeholt',
    arrived: 'Angekommen',
    cancelled: 'Storniert',
    no_show: 'Nicht erschienen',
  },
  call: '{{name}} anrufen',
  chooseStop: 'Haltestelle wählen',
  from: 'Von',
  to: 'Nach',
  openChat: 'Chat öffnen',
  overCapacity: 'Überbelegt: {{load}} von {{capacity}}',
  passengerCount_one: '{{count}} Fahrgast',
  passengerCount_other: '{{count}} Fahrgäste',
  plate: 'Kennzeichen {{plate}}',
  progress: 'Fahrtverlauf: {{status}}',
  route: 'Start: {{fromName}}, Ziel: {{toName}}',
  seatsTaken: 'Belegte Plätze: {{load}} von {{capacity}}',
  swapStops: 'Start und Ziel tauschen',
  upcomingStep: '{{label}}: noch nicht',
};

export const rideErrors = {};
