export const auth = {
  headline: 'Ihre Fahrt zu\njedem Spiel.',
  tagline:
    'Fahrten bei Ihrer Veranstaltung anfragen, verfolgen und koordinieren.',
  continueWith: 'Weiter mit {{provider}}',
  accessNote: 'Den Zugang erhalten Sie von Ihrem Veranstalter.',
  noAccess: 'Kein Zugang',
  invitationTitle: 'Sie brauchen eine Einladung',
  invitationBody:
    'Den Zugang vergibt Ihr Veranstalter. Geben Sie den 8-stelligen Code ein, den Sie erhalten haben.',
  deactivatedTitle: 'Ihr Zugang wurde beendet',
  deactivatedBody:
    'Der Veranstalter von „{{eventName}}“ hat Ihren Zugang deaktiviert. Bitten Sie um Freischaltung oder geben Sie den Code einer anderen Veranstaltung ein.',
  joinTitle: 'Weiterer Veranstaltung beitreten',
  inviteCode: 'Einladungscode',
  codeIncomplete: 'Geben Sie alle 8 Zeichen ein.',
  join: 'Veranstaltung beitreten',
  signedInAs: 'Angemeldet als {{account}}',
  yourEvents: 'Veranstaltungen',
  enterCode: 'Einladungscode eingeben',
  eventDay: 'Tag {{dayNumber}} von {{dayCount}}',
  phases: {
    current: 'Läuft gerade',
    upcoming: 'Demnächst',
    past: 'Beendet',
  },
};

export const authErrors = {
  unauthenticated: 'Ihre Sitzung ist abgelaufen. Melden Sie sich erneut an.',
  invalid_id_token:
    'Die Anmeldung ist fehlgeschlagen. Prüfen Sie Datum und Uhrzeit Ihres Telefons und versuchen Sie es erneut.',
  no_access:
    'Sie haben keinen Zugang zu dieser Veranstaltung. Wenden Sie sich an den Veranstalter.',
  role_forbidden: 'Ihre Rolle erlaubt das nicht.',
  invalid_code:
    'Dieser Code ist ungültig. Prüfen Sie ihn oder bitten Sie den Veranstalter um einen neuen.',
  code_already_used: 'Dieser Code wurde bereits verwendet.',
  already_member:
    'Sie sind dieser Veranstaltung bereits mit Ihrer eigenen Einladung beigetreten. Dieser Code gehört einer anderen Person.',
  last_organizer:
    'Die Veranstaltung braucht mindestens einen aktiven Veranstalter.',
  role_in_use:
    'Während einer offenen Fahrt oder im Dienst lässt sich die Rolle nicht ändern.',
};
