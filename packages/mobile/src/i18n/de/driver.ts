export const driver = {
  duty: {
    on: 'Im Dienst',
    off: 'Nicht im Dienst',
    offHint: 'Standort wird nicht geteilt',
    since: 'Seit {{time}}',
    needsConnection: 'Ändern nur mit Verbindung',
    start: 'Dienst beginnen',
    end: 'Dienst beenden',
    stay: 'Im Dienst bleiben',
    openRide: 'Fahrt öffnen',
    passengersTitle: 'Sie haben noch Fahrgäste',
    passengersBody:
      'Bestätigen Sie die Ankunft am Ziel „{{stopName}}“, bevor Sie den Dienst beenden.',
    assignedTitle_one: 'Ihnen ist noch {{count}} Fahrt zugewiesen',
    assignedTitle_other: 'Ihnen sind noch {{count}} Fahrten zugewiesen',
    assignedBody:
      'Fahrten bleiben Ihnen zugewiesen, bis die Disposition sie neu vergibt. Dort ist zu sehen, dass Sie nicht im Dienst sind.',
  },
  location: {
    title: 'Standort im Dienst teilen',
    explanation:
      'Ihre Fahrgäste und die Disposition sehen, wo das Fahrzeug ist, auch bei gesperrtem Telefon. Die Freigabe endet mit dem Dienst. Sie können auch ohne sie fahren.',
    locating: 'Standort wird gesucht',
    sharing: 'Standort geteilt',
    notSharing: 'kein Standort',
    continue: 'Weiter',
  },
  ride: {
    toPickup: '{{distance}} km entfernt',
    toDestination: '{{distance}} km bis zum Ziel',
    now: 'Jetzt',
    waiting: 'Wartet',
    waitingFor: 'Wartet {{duration}}',
    dueIn: 'In {{duration}}',
    pickupAt: 'Abholung um {{time}}',
    quotedNote: '„{{note}}“',
    open: 'Öffnen',
    navigate: 'Navigieren',
    navigationFailed: 'Es ließ sich keine Karten-App öffnen',
    backToRides: 'Zurück zu den Fahrten',
  },
  vehicle: {
    choose: 'Fahrzeug wählen',
    chooseAnother: 'Anderes Fahrzeug wählen',
    change: 'Fahrzeug wechseln: {{label}}, {{plate}}, {{seats}}',
    freeSeats: '{{freeSeatCount}} von {{capacity}} frei',
    outOfService: 'Außer Betrieb',
    seatCount_one: '{{count}} Platz',
    seatCount_other: '{{count}} Plätze',
    usedBy: 'Im Dienst: {{name}}',
    usualDriver: 'Stammfahrer: {{name}}',
    unused: 'Frei',
    noVehicles:
      'Diese Veranstaltung hat noch keine Fahrzeuge. Bitten Sie den Veranstalter, eines anzulegen.',
  },
  handover: {
    title: '{{label}} übernehmen?',
    body: 'Dieses Fahrzeug wird von {{names}} genutzt. Mit der Übernahme endet der bisherige Dienst darin.',
    takeRides_one: 'Auch {{count}} zugewiesene Fahrt übernehmen',
    takeRides_other: 'Auch {{count}} zugewiesene Fahrten übernehmen',
    takeRidesHint: 'Sonst muss die Disposition einen Fahrer finden.',
    confirm: 'Übernehmen',
  },
  lists: {
    assigned: 'Zugewiesen',
    available: 'Verfügbar',
    finished: 'Beendete Fahrten',
    showAvailable: 'Verfügbare Fahrten',
    offDutyTitle: 'Sie sind nicht im Dienst',
    offDutyBody:
      'Beginnen Sie den Dienst, um Fahrten zu sehen und zu übernehmen.',
    noAssignedTitle: 'Keine Fahrten zugewiesen',
    noAssignedBody:
      'Hier stehen Fahrten, die Sie übernehmen oder von der Disposition erhalten.',
    noAvailableTitle: 'Keine Fahrten verfügbar',
    noAvailableBody:
      'Neue Anfragen, für die Ihre freien Plätze reichen, erscheinen hier automatisch.',
    noSeatsTitle: 'Keine freien Plätze',
    noSeatsBody: 'Anfragen erscheinen wieder, sobald im Fahrzeug Platz ist.',
    noFinishedTitle: 'Noch keine beendeten Fahrten',
    noFinishedBody:
      'Der Chat einer beendeten Fahrt bleibt 24 Stunden offen, falls etwas liegen geblieben ist.',
  },
  headlines: {
    requested: 'Diese Fahrt übernehmen',
    assigned: 'Abholen: {{stopName}}',
    picked_up: 'Ziel: {{stopName}}',
    arrived: 'Fahrt abgeschlossen',
    cancelled: 'Die Fahrt wurde storniert',
    no_show: 'Fahrgast nicht erschienen',
  },
  actions: {
    claim: 'Übernehmen',
    'pick-up': 'Abgeholt',
    arrive: 'Angekommen',
    'no-show': 'Nicht erschienen',
  },
  confirmations: {
    claim: {
      title: 'Fahrt schon jetzt übernehmen?',
      confirm: 'Trotzdem übernehmen',
    },
    'pick-up': {
      title: 'Schon jetzt abgeholt?',
      confirm: 'Abholung bestätigen',
    },
    'no-show': {
      title: 'Fahrgast nicht erschienen?',
      confirm: 'Als nicht erschienen melden',
    },
    earlyBody:
      'Die Abholung ist erst in über einer Stunde: {{time}}. Die Plätze bleiben bis dahin reserviert.',
    noShowBody:
      'Damit endet die Fahrt endgültig, und der Fahrgast wird informiert. Versuchen Sie zuerst anzurufen.',
  },
  unavailable: {
    taken: {
      title: 'Fahrt bereits vergeben',
      body: 'Ein anderer Fahrer hat diese Fahrt.',
    },
    cancelled: {
      title: 'Die Fahrt wurde storniert',
      body: 'Niemand muss abgeholt werden.',
    },
    revoked: {
      title: 'Ihnen nicht mehr zugewiesen',
      body: 'Die Fahrt wurde von Ihrer Liste genommen. Sie müssen sie nicht fahren.',
    },
    unknown: {
      title: 'Fahrt nicht mehr verfügbar',
      body: 'Sie ging an einen anderen Fahrer oder wurde storniert.',
    },
  },
};

export const driverErrors = {
  not_on_duty: 'Beginnen Sie den Dienst, um Fahrten zu übernehmen.',
  vehicle_in_use: 'Ein anderer Fahrer hat Fahrgäste in diesem Fahrzeug.',
  handover_required: 'Ein anderer Fahrer nutzt dieses Fahrzeug.',
  passengers_on_board:
    'Der Dienst kann nicht enden, solange Fahrgäste an Bord sind.',
  assigned_rides_remain: 'Ihnen sind noch Fahrten zugewiesen.',
};
