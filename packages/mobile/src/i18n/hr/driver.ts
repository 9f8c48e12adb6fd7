export const driver = {
  duty: {
    on: 'Na dužnosti',
    off: 'Izvan dužnosti',
    offHint: 'Vaša se lokacija ne dijeli',
    since: 'Od {{time}}',
    needsConnection: 'Za promjenu dužnosti treba veza',
    start: 'Započni dužnost',
    end: 'Završi dužnost',
    stay: 'Ostani na dužnosti',
    openRide: 'Otvori vožnju',
    passengersTitle: 'Još imate putnike',
    passengersBody:
      'Prije završetka dužnosti označite dolazak na odredište: {{stopName}}.',
    assignedTitle_one: 'Imate još {{count}} dodijeljenu vožnju',
    assignedTitle_few: 'Imate još {{count}} dodijeljene vožnje',
    assignedTitle_other: 'Imate još {{count}} dodijeljenih vožnji',
    assignedBody:
      'Vožnje ostaju Vaše dok ih dispečer ne preraspodijeli. Dispečer će vidjeti da niste na dužnosti.',
  },
  location: {
    title: 'Dijelite lokaciju na dužnosti',
    explanation:
      'Vaši putnici i dispečer vide gdje je vozilo, čak i kad je telefon zaključan. Dijeljenje prestaje završetkom dužnosti. Možete voziti i bez njega.',
    locating: 'traži se lokacija',
    sharing: 'lokacija se dijeli',
    notSharing: 'bez lokacije',
    continue: 'Nastavi',
  },
  ride: {
    toPickup: '{{distance}} km do polazišta',
    toDestination: '{{distance}} km do odredišta',
    now: 'Sada',
    waiting: 'Čeka',
    waitingFor: 'Čeka {{duration}}',
    dueIn: 'Za {{duration}}',
    pickupAt: 'Polazak u {{time}}',
    quotedNote: '„{{note}}”',
    open: 'Otvori',
    navigate: 'Navigacija',
    navigationFailed: 'Nije moguće otvoriti aplikaciju za karte',
    backToRides: 'Natrag na vožnje',
  },
  vehicle: {
    choose: 'Odaberite vozilo',
    chooseAnother: 'Odaberi drugo vozilo',
    change: 'Promijeni vozilo: {{label}}, {{plate}}, {{seats}}',
    freeSeats: 'Slobodno {{freeSeatCount}} od {{capacity}}',
    outOfService: 'Izvan upotrebe',
    seatCount_one: '{{count}} mjesto',
    seatCount_few: '{{count}} mjesta',
    seatCount_other: '{{count}} mjesta',
    usedBy: 'Na dužnosti: {{name}}',
    usualDriver: 'Stalni vozač: {{name}}',
    unused: 'Slobodno',
    noVehicles:
      'Ovaj događaj još nema vozila. Zamolite organizatora da ih doda.',
  },
  handover: {
    title: 'Preuzeti vozilo {{label}}?',
    body: 'Vozilo trenutačno koristi: {{names}}. Preuzimanjem završava dosadašnja dužnost u tom vozilu.',
    takeRides_one: 'Preuzmi i {{count}} dodijeljenu vožnju',
    takeRides_few: 'Preuzmi i {{count}} dodijeljene vožnje',
    takeRides_other: 'Preuzmi i {{count}} dodijeljenih vožnji',
    takeRidesHint: 'U suprotnom dispečer mora naći vozača.',
    confirm: 'Preuzmi',
  },
  lists: {
    assigned: 'Dodijeljeno',
    available: 'Dostupno',
    finished: 'Završene vožnje',
    showAvailable: 'Prikaži dostupne vožnje',
    offDutyTitle: 'Niste na dužnosti',
    offDutyBody: 'Započnite dužnost da biste vidjeli i prihvaćali vožnje.',
    noAssignedTitle: 'Nema dodijeljenih vožnji',
    noAssignedBody:
      'Ovdje su vožnje koje prihvatite ili dobijete od dispečera.',
    noAvailableTitle: 'Nema dostupnih vožnji',
    noAvailableBody:
      'Novi zahtjevi za koje imate dovoljno mjesta pojavit će se ovdje čim stignu.',
    noSeatsTitle: 'Nema slobodnih mjesta',
    noSeatsBody: 'Zahtjevi će se ponovno pojaviti čim u vozilu bude mjesta.',
    noFinishedTitle: 'Još nema završenih vožnji',
    noFinishedBody:
      'Razgovor o završenoj vožnji ostaje otvoren 24 sata, za slučaj da nešto ostane u vozilu.',
  },
  headlines: {
    requested: 'Prihvatite ovu vožnju',
    assigned: 'Po putnike: {{stopName}}',
    picked_up: 'Odredište: {{stopName}}',
    arrived: 'Vožnja je završena',
    cancelled: 'Vožnja je otkazana',
    no_show: 'Putnik se nije pojavio',
  },
  actions: {
    claim: 'Prihvati',
    'pick-up': 'Preuzeto',
    arrive: 'Na odredištu',
    'no-show': 'Nedolazak',
  },
  confirmations: {
    claim: {
      title: 'Već sada prihvatiti vožnju?',
      confirm: 'Ipak prihvati',
    },
    'pick-up': {
      title: 'Jesu li putnici već u vozilu?',
      confirm: 'Potvrdi preuzimanje',
    },
    'no-show': {
      title: 'Putnik se nije pojavio?',
      confirm: 'Označi nedolazak',
    },
    earlyBody:
      'Do polaska je više od sat vremena: {{time}}. Mjesta do tada ostaju rezervirana.',
    noShowBody:
      'Time vožnja završava, a putnik dobiva obavijest. To se ne može poništiti pa najprije pokušajte nazvati.',
  },
  unavailable: {
    taken: {
      title: 'Vožnja je već dodijeljena',
      body: 'Ovu vožnju ima drugi vozač.',
    },
    cancelled: {
      title: 'Vožnja je otkazana',
      body: 'Ne trebate ići ni po koga.',
    },
    revoked: {
      title: 'Vožnja Vam više nije dodijeljena',
      body: 'Uklonjena je s Vašeg popisa i ne trebate je obaviti.',
    },
    unknown: {
      title: 'Vožnja više nije dostupna',
      body: 'Dobio ju je drugi vozač ili je otkazana.',
    },
  },
};

export const driverErrors = {
  not_on_duty: 'Započnite dužnost da biste prihvaćali vožnje.',
  vehicle_in_use: 'Drugi vozač ima putnike u ovom vozilu.',
  handover_required: 'Ovo vozilo koristi drugi vozač.',
  passengers_on_board: 'Dužnost se ne može završiti dok su putnici u vozilu.',
  assigned_rides_remain: 'Još imate dodijeljenih vožnji.',
};
