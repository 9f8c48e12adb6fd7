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
};

export const settingsErrors = {};
