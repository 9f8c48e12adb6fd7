export const rider = {
  whereTo: 'Wohin möchten Sie?',
  request: 'Fahrt anfragen',
  requestAgain: 'Erneut anfragen',
  edit: 'Ändern',
  yourRide: 'Ihre Fahrt',
  yourDriver: 'Ihr Fahrer',
  yourNote: 'Ihr Hinweis',
  pickupAt: 'Abholung: {{time}}',
  noVehicleYet: 'Noch kein Fahrzeug zugewiesen',
  openRideHint: 'Öffnet die Details der Fahrt',
  openRideTitle: 'Sie haben bereits eine Fahrt',
  openRideBody:
    'Eine weitere Fahrt können Sie anfragen, sobald die aktuelle beendet ist.',
  service: {
    unrestricted: 'Fahrdienst rund um die Uhr',
    ended: 'Der Fahrdienst ist beendet',
    running: {
      today: 'Fahrdienst bis {{time}} Uhr',
      tomorrow: 'Fahrdienst bis morgen, {{time}} Uhr',
      later: 'Fahrdienst bis {{date}}, {{time}} Uhr',
    },
    paused: {
      today: 'Fahrdienst wieder ab {{time}} Uhr',
      tomorrow: 'Fahrdienst wieder morgen ab {{time}} Uhr',
      later: 'Fahrdienst wieder am {{date}} ab {{time}} Uhr',
    },
  },
  headlines: {
    requested: 'Wir suchen einen Fahrer',
    scheduled: 'Ihre Fahrt ist geplant',
    assigned: '{{name}} holt Sie ab',
    picked_up: 'Sie sind unterwegs',
    arrived: 'Sie sind angekommen',
    cancelled: 'Fahrt storniert',
    cancelledByRider: 'Sie haben die Fahrt storniert',
    cancelledByDispatch: 'Die Disposition hat die Fahrt storniert',
    no_show: '{{name}} hat Sie nicht angetroffen',
  },
  estimates: {
    pickup: '{{name}} ist in ca. {{duration}} da',
    destination: 'Ankunft in ca. {{duration}}',
  },
  matches: {
    ride: 'Fahrt',
    rideTo: 'Fahrt zum Spiel: {{title}}',
    emptyTitle: 'Keine anstehenden Spiele',
    emptyBody:
      'Ihre Spiele erscheinen hier, sobald der Veranstalter sie einträgt.',
  },
  pastRides: {
    title: 'Frühere Fahrten',
    showAll: 'Alle früheren Fahrten',
    emptyTitle: 'Keine früheren Fahrten',
    emptyBody: 'Ihre Fahrten erscheinen hier, sobald sie beendet sind.',
  },
  cancel: {
    action: 'Fahrt stornieren',
    title: 'Diese Fahrt stornieren?',
    body: '{{route}}. Ihre Anfrage wird zurückgezogen.',
    bodyWithDriver: '{{route}}. Wir sagen Ihrem Fahrer ab.',
    keep: 'Fahrt behalten',
  },
};
