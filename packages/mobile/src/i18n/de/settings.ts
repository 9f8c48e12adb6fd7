export const settings = {
  title: 'Einstellungen',
  signOut: 'Abmelden',
  signOutAnyway: 'Trotzdem abmelden',
  unsentTitle: 'Noch nicht alles gesendet',
  unsentBody_one:
    '{{count}} Änderung wartet auf eine Verbindung. Beim Abmelden wird sie gelöscht.',
  unsentBody_other:
    '{{count}} Änderungen warten auf eine Verbindung. Beim Abmelden werden sie gelöscht.',
};

export const settingsErrors = {};
