export const settings = {
  title: 'Einstellungen',
  signOut: 'Abmelden',
  signOutAnyway: 'Trotzdem abmelden',
  unsentTitle: 'Noch nicht alles gesendet',
  unsentBody_one:
    '{{count}} Änderung wartet auf eine Verbindung. Beim Abmelden wird sie gelöscht.',
  unsentBody_other:
    '{{count}} Änderungen warten auf eine Verbindung. Beim Abmelden werden sie gelöscht.',
  version: 'Vozi {{version}}',
  general: 'Allgemein',
  language: 'Sprache',
  appearance: 'Darstellung',
  followDevice: 'Wie Gerät',
  light: 'Hell',
  dark: 'Dunkel',
  notifications: 'Mitteilungen',
  notificationsLimit:
    'Neues zur Fahrt und Nachrichten erhalten Sie nur, solange Vozi geöffnet ist oder Ihren Standort teilt. Erinnerungen kommen auch bei geschlossener App.',
  notificationsBlocked: 'Ihr Telefon blockiert Mitteilungen von Vozi.',
  openSystemSettings: 'Systemeinstellungen öffnen',
  privacy: 'Datenschutz',
  shareLocation: 'Standort teilen',
  shareLocationHint: 'Standard für neue Fahrten',
  profile: {
    title: 'Profil',
    summary: 'Name, Foto und Telefon',
    photo: 'Profilfoto',
    photoHint: 'So erkennen sich Fahrgast und Fahrer leichter.',
    name: 'Name',
    phone: 'Telefon (optional)',
    phoneInvalid: 'Geben Sie eine Telefonnummer ein, z. B. +49 151 5550100.',
    phoneHint:
      'Mit Ländervorwahl, z. B. +49. Sichtbar für Disposition und Veranstalter, während einer Fahrt auch für Ihren Fahrer oder Fahrgast.',
  },
  deletion: {
    title: 'Datenlöschung',
    request: 'Datenlöschung beantragen',
    requested: 'Löschung beantragt',
    dueDate: 'Geplant für den {{date}}',
    introTitle: 'Konto und Daten löschen',
    introBody:
      'Ihre Daten werden 7 Tage nach dem Antrag gelöscht. Bis dahin können Sie ihn zurückziehen.',
    dueTitle: 'Ihre Daten werden am {{date}} um {{time}} Uhr gelöscht',
    dueBody:
      'Bis dahin können Sie Vozi weiter nutzen und den Antrag zurückziehen.',
    account: 'Ihr Konto wird gelöscht',
    accountDetail:
      'Name, Telefon, E-Mail, Foto und der Zugang zu allen Veranstaltungen',
    activity: 'Geteiltes wird gelöscht',
    activityDetail:
      'Nachrichten, Durchsagen, Hinweise zu Fahrten und Standorte',
    rides: 'Fahrten bleiben, ohne Namen',
    ridesDetail: 'Eine Fahrt, auf die Sie noch warten, wird storniert',
    organizerWarning:
      'Falls Sie der einzige Veranstalter sind, ernennen Sie vorher einen weiteren. Ihre Daten werden in jedem Fall gelöscht.',
    confirmTitle: 'Daten in 7 Tagen löschen?',
    confirmBody: 'Gelöschte Daten lassen sich nicht wiederherstellen.',
    confirm: 'Löschung beantragen',
    withdraw: 'Antrag zurückziehen',
    withdrawn: 'Antrag zurückgezogen. Ihre Daten bleiben erhalten.',
  },
};
