export const ride = {
  stopKinds: {
    hotel: 'Hotel',
    venue: 'Spielstätte',
    airport: 'Flughafen',
    other: 'Sonstiges',
  },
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

export const rideErrors = {
  same_stops: 'Wählen Sie zwei verschiedene Haltestellen.',
  too_many_passengers: 'Höchstzahl an Fahrgästen pro Anfrage: {{limit}}.',
  outside_service_hours: 'Zu dieser Zeit gibt es keinen Fahrdienst.',
  time_in_past: 'Diese Zeit liegt in der Vergangenheit.',
  open_ride_exists:
    'Es gibt bereits eine offene Fahrt. Sie muss zuerst beendet oder storniert werden.',
  ride_already_taken: 'Fahrt bereits vergeben',
  invalid_ride_status:
    'Der Status der Fahrt hat sich geändert, daher ist das nicht mehr möglich.',
  invalid_ride_status_cancelled: 'Diese Fahrt wurde storniert.',
  not_ride_driver: 'Diese Fahrt ist Ihnen nicht mehr zugewiesen.',
  version_conflict:
    'Jemand hat diese Fahrt gerade geändert. Prüfen Sie sie und versuchen Sie es erneut.',
  client_id_reused: 'Das wurde bereits gesendet.',
  capacity_exceeded:
    'Nicht genug Plätze: {{passengerCount}} benötigt, {{freeSeatCount}} frei.',
  driver_required: 'Wählen Sie einen Fahrer für dieses Fahrzeug.',
  vehicle_required: 'Wählen Sie ein Fahrzeug für diesen Fahrer.',
};
