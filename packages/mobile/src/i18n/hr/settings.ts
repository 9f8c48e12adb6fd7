export const settings = {
  title: 'Postavke',
  signOut: 'Odjava',
  signOutAnyway: 'Ipak se odjavi',
  unsentTitle: 'Nije sve poslano',
  unsentBody_one:
    '{{count}} promjena čeka vezu. Odjavom se briše sve što nije poslano.',
  unsentBody_few:
    '{{count}} promjene čekaju vezu. Odjavom se briše sve što nije poslano.',
  unsentBody_other:
    '{{count}} promjena čeka vezu. Odjavom se briše sve što nije poslano.',
  version: 'Vozi {{version}}',
  general: 'Općenito',
  language: 'Jezik',
  appearance: 'Izgled',
  followDevice: 'Kao na uređaju',
  light: 'Svijetli',
  dark: 'Tamni',
  notifications: 'Obavijesti',
  notificationsLimit:
    'Novosti o vožnji i poruke stižu samo dok je Vozi otvoren ili dijeli Vašu lokaciju. Podsjetnici stižu i kad je zatvoren.',
  notificationsBlocked: 'Vaš telefon blokira obavijesti aplikacije Vozi.',
  openSystemSettings: 'Otvori postavke telefona',
  privacy: 'Privatnost',
  shareLocation: 'Dijeljenje lokacije',
  shareLocationHint: 'Zadano za nove vožnje',
  profile: {
    title: 'Profil',
    summary: 'Ime, slika i telefon',
    photo: 'Profilna slika',
    photoHint: 'Pomaže putnicima i vozačima da se prepoznaju.',
    name: 'Ime i prezime',
    phone: 'Telefon (neobavezno)',
    phoneInvalid: 'Unesite broj telefona, npr. +385 91 555 0100.',
    phoneHint:
      'S pozivnim brojem države, npr. +385. Vide ga dispečeri i organizatori, a tijekom vožnje i Vaš vozač ili putnik.',
  },
  deletion: {
    title: 'Brisanje podataka',
    request: 'Zatraži brisanje podataka',
    requested: 'Brisanje je zatraženo',
    dueDate: 'Zakazano za {{date}}',
    introTitle: 'Izbrišite svoj račun i podatke',
    introBody:
      'Podaci se brišu 7 dana nakon zahtjeva. Do tada se možete predomisliti.',
    dueTitle: 'Vaši će podaci biti izbrisani {{date}} u {{time}}',
    dueBody: 'Do tada se možete koristiti aplikacijom i povući zahtjev.',
    account: 'Vaš se račun briše',
    accountDetail:
      'Ime, telefon, e-pošta, slika i pristup svim Vašim događajima',
    activity: 'Briše se što ste podijelili',
    activityDetail: 'Poruke, objave, napomene uz vožnje i lokacije',
    rides: 'Vožnje ostaju, bez Vašeg imena',
    ridesDetail: 'Vožnja koju još čekate otkazuje se',
    organizerWarning:
      'Ako ste jedini organizator događaja, najprije imenujte još jednog. Podaci se brišu u svakom slučaju.',
    confirmTitle: 'Izbrisati Vaše podatke za 7 dana?',
    confirmBody: 'Izbrisani podaci ne mogu se vratiti.',
    confirm: 'Zatraži brisanje',
    withdraw: 'Povuci zahtjev',
    withdrawn: 'Zahtjev je povučen. Vaši podaci ostaju.',
  },
};
