export const common = {
  back: 'Zurück',
  cancel: 'Abbrechen',
  choose: 'Auswählen',
  clearSearch: 'Suche löschen',
  close: 'Schließen',
  decrease: 'Verringern: {{label}}',
  dismiss: 'Dialog schließen',
  dismissNotification: 'Mitteilung schließen',
  done: 'Fertig',
  increase: 'Erhöhen: {{label}}',
  labelWithUnread: '{{label}}, {{unreadCount}} ungelesen',
  loadFailed: 'Laden fehlgeschlagen',
  loading: 'Wird geladen',
  noResults: 'Keine Treffer',
  noResultsHint:
    'Prüfen Sie die Schreibweise oder versuchen Sie einen anderen Begriff.',
  renderErrorBody:
    'Vozi konnte diese Ansicht nicht anzeigen. Falls das wiederholt passiert, melden Sie sich ab und wieder an.',
  renderErrorTitle: 'Etwas ist schiefgelaufen',
  retry: 'Erneut versuchen',
  search: 'Suchen',
  switchEvent: 'Veranstaltung wechseln: {{eventName}}',
};
