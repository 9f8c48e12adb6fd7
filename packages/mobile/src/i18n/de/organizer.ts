export const organizer = {
  date: 'Datum',
  localTime: 'Ortszeit: {{city}}',
  numberRange: 'Geben Sie eine Zahl von {{minimum}} bis {{maximum}} ein.',
  menu: {
    title: 'Verwalten',
    dispatch: 'Disposition',
    pendingRides: '{{rideCount}} offen',
    vehiclesOnDuty_one: '{{count}} Fahrzeug im Dienst',
    vehiclesOnDuty_other: '{{count}} Fahrzeuge im Dienst',
    unrestricted: 'Jederzeit',
    serviceDays_one: '{{serviceDayCount}} von {{count}} Tag',
    serviceDays_other: '{{serviceDayCount}} von {{count}} Tagen',
  },
  nextStep: {
    add: 'Anlegen',
    invite: 'Einladen',
    stops: 'Fahrten brauchen mindestens zwei Haltestellen',
    vehicles: 'Es gibt noch keine Fahrzeuge',
    drivers: 'Es gibt noch keine Fahrer',
    riders: 'Es gibt noch keine Fahrgäste',
    serviceHours: 'Keine Betriebszeiten: Fahrten sind jederzeit möglich',
    serviceDay: 'Keine Betriebszeiten am {{date}}',
  },
  stops: {
    title: 'Haltestellen',
    emptyTitle: 'Noch keine Haltestellen',
    emptyBody:
      'Fügen Sie die Hotels, Spielstätten und Flughäfen hinzu, zwischen denen Fahrgäste unterwegs sind.',
    add: 'Haltestelle hinzufügen',
    new: 'Neue Haltestelle',
    edit: 'Haltestelle bearbeiten',
    name: 'Name',
    kind: 'Art',
    location: 'Standort',
    mapHint:
      'Tippen Sie in der Karte auf den Halteplatz oder geben Sie die Koordinaten ein.',
    noMapHint:
      'Die Karte ist nicht verfügbar. Geben Sie die Koordinaten in Dezimalgrad ein.',
    lat: 'Breitengrad',
    lng: 'Längengrad',
    meetingNote: 'Beschreibung (optional)',
    meetingNoteExample: 'z. B. Haupteingang, bei den Fahnen',
    photo: 'Foto',
    photoHint: 'Fahrgast und Fahrer sehen Hinweis und Foto bei ihrer Fahrt.',
    delete: 'Haltestelle löschen',
    deleteBody:
      'Fahrgäste können sie nicht mehr wählen. In vergangenen Fahrten bleibt sie sichtbar.',
  },
  vehicles: {
    title: 'Fahrzeuge',
    emptyTitle: 'Noch keine Fahrzeuge',
    emptyBody:
      'Fügen Sie die Autos, Vans und Busse hinzu, die Ihre Fahrer nutzen.',
    add: 'Fahrzeug hinzufügen',
    new: 'Neues Fahrzeug',
    edit: 'Fahrzeug bearbeiten',
    label: 'Bezeichnung',
    labelExample: 'z. B. Van 4',
    plate: 'Kennzeichen',
    seats: 'Sitzplätze',
    seatsHint: 'Ohne den Fahrersitz.',
    seatCount_one: '{{count}} Platz',
    seatCount_other: '{{count}} Plätze',
    overrideNotice:
      'Die Disposition hat die Kapazität auf {{capacity}} gesetzt. Sie gilt statt der Sitzplätze.',
    driver: 'Stammfahrer',
    driverHint:
      'Auch jeder andere Fahrer kann mit diesem Fahrzeug den Dienst beginnen.',
    noDriver: 'Kein Stammfahrer',
    deactivatedDriver: 'Deaktivierter Fahrer',
    delete: 'Fahrzeug löschen',
    deleteBody:
      'Es kann keine Fahrten mehr übernehmen. In vergangenen Fahrten bleibt es sichtbar.',
  },
  serviceHours: {
    title: 'Betriebszeiten',
    emptyTitle: 'Fahrten sind jederzeit möglich',
    emptyBody:
      'Ohne Betriebszeiten können Fahrgäste Fahrten für jede Uhrzeit anfragen.',
    add: 'Zeiten hinzufügen',
    new: 'Neue Betriebszeiten',
    beforeEvent: 'Vor der Veranstaltung',
    duringEvent: 'Veranstaltungstage',
    afterEvent: 'Nach der Veranstaltung',
    noService: 'Kein Betrieb',
    dateHint: 'An- und Abreisetage dürfen außerhalb der Veranstaltung liegen.',
    dateTaken:
      'Dieser Tag hat bereits Betriebszeiten. Ändern Sie sie über die Liste.',
    start: 'Von',
    end: 'Bis',
    nextDay: 'Am Folgetag',
    overnightWindow: '{{start}}–{{end}} am Folgetag',
    addWindow: 'Weiterer Zeitraum',
    removeWindow: 'Zeitraum {{number}} entfernen',
    copy: 'Auf alle Tage kopieren',
    copyHint: 'Ersetzt die Zeiten für {{dates}}',
    effect:
      'An Tagen ohne Zeiten gibt es keinen Betrieb. Bereits angefragte Fahrten bleiben bestehen.',
    delete: 'Zeiten löschen',
    deleteBody:
      'Für diesen Tag lassen sich keine Fahrten mehr anfragen. Bereits angefragte bleiben bestehen.',
    deleteOnlyDayBody:
      'Kein anderer Tag hat Betriebszeiten. Fahrten sind danach jederzeit möglich.',
  },
  matches: {
    title: 'Spiele',
    emptyTitle: 'Noch keine Spiele',
    emptyBody:
      'Fügen Sie den Spielplan hinzu, damit Fahrgäste die Fahrt zu ihrem Spiel anfragen können.',
    add: 'Spiel hinzufügen',
    new: 'Neues Spiel',
    edit: 'Spiel bearbeiten',
    name: 'Titel',
    nameExample: 'z. B. Kroatien – Deutschland',
    stop: 'Haltestelle',
    stopRequired: 'Wählen Sie, wo das Spiel stattfindet.',
    noStops: 'Legen Sie die Spielstätte zuerst als Haltestelle an.',
    time: 'Beginn',
    groups: 'Gruppen',
    everyone: 'Alle',
    groupsHint:
      'Mitglieder dieser Gruppen sehen das Spiel. Ohne Gruppe sehen es alle.',
    noGroups: 'Diese Veranstaltung hat noch keine Gruppen.',
    delete: 'Spiel löschen',
    deleteBody:
      'Es verschwindet aus dem Spielplan. Bereits angefragte Fahrten bleiben bestehen.',
  },
  events: {
    title: 'Veranstaltungen',
    opened: 'Diese Veranstaltung',
    others: 'Ihre weiteren Veranstaltungen',
    add: 'Neue Veranstaltung',
    new: 'Neue Veranstaltung',
    edit: 'Veranstaltung',
    create: 'Anlegen und öffnen',
    name: 'Name',
    startDate: 'Erster Tag',
    endDate: 'Letzter Tag',
    timezone: 'Zeitzone',
    timezoneHint: 'Alle sehen die Zeiten der Veranstaltung in dieser Zeitzone.',
    passengerLimit: 'Max. Fahrgäste pro Fahrt',
    delete: 'Veranstaltung löschen',
    deleteBody:
      'Teilnehmer, Haltestellen, Fahrzeuge und Spiele werden endgültig gelöscht, und alle verlieren den Zugang.',
  },
  code: {
    title: 'Veranstaltungscode',
    hint: 'Mit diesem Code kann jeder als Fahrgast beitreten.',
    share: 'Code teilen',
    message:
      'Fragen Sie Ihre Fahrten für „{{eventName}}“ in der App Vozi an. Ihr Einladungscode: {{code}}\n{{url}}',
    consequence:
      'Der bisherige Code wird ungültig. Wer bereits beigetreten ist, behält den Zugang.',
    disabled: 'Deaktiviert',
    disabledHint: 'Der Beitritt ist nur mit persönlicher Einladung möglich.',
    enable: 'Code erstellen',
    rotate: {
      label: 'Code ersetzen',
      title: 'Code ersetzen?',
    },
    disable: {
      label: 'Deaktivieren',
      title: 'Code deaktivieren?',
    },
  },
};

export const organizerErrors = {
  organizer_required: 'Nur Veranstalter können eine Veranstaltung anlegen.',
  event_has_rides:
    'Diese Veranstaltung hat Fahrten und kann nicht gelöscht werden. Ihr Verlauf ginge verloren.',
  stop_name_taken: 'Eine andere Haltestelle hat bereits diesen Namen.',
  plate_taken: 'Ein anderes Fahrzeug hat bereits dieses Kennzeichen.',
  used_by_open_ride:
    'Wird von einer offenen Fahrt genutzt: {{fromStopName}} → {{toStopName}}. Versuchen Sie es nach deren Ende erneut.',
  used_by_duty_session:
    'Mit diesem Fahrzeug ist ein Fahrer im Dienst. Der Dienst muss zuerst enden.',
  used_by_match:
    'Hier findet das Spiel „{{title}}“ statt. Verlegen oder löschen Sie es zuerst.',
};
