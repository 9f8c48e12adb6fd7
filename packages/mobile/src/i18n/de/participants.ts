export const participants = {
  title: 'Teilnehmer',
  count_one: '{{count}} Teilnehmer',
  count_other: '{{count}} Teilnehmer',
  search: 'Name oder E-Mail suchen',
  noResults: 'Niemand passt zu dieser Suche und diesen Filtern.',
  showEveryone: 'Alle anzeigen',
  emptyTitle: 'Bisher nur Sie',
  emptyBody:
    'Laden Sie Fahrgäste, Fahrer und Koordinatoren ein. Alle erhalten einen persönlichen Code.',
  invite: 'Teilnehmer einladen',
  all: 'Alle',
  fields: {
    name: 'Name',
    email: 'E-Mail',
    phone: 'Telefon',
    locale: 'Sprache der E-Mails',
    role: 'Rolle',
    status: 'Status',
    group: 'Gruppe',
    groups: 'Gruppen',
    account: 'Angemeldet als',
  },
  statuses: {
    not_mailed: 'Keine E-Mail gesendet',
    invited: 'Eingeladen',
    undeliverable: 'E-Mail unzustellbar',
    code_revoked: 'Code widerrufen',
    joined: 'Beigetreten',
    deactivated: 'Deaktiviert',
    deletion_requested: 'Löschung beantragt',
  },
  roleDescriptions: {
    rider: 'Fragt Fahrten an',
    driver: 'Übernimmt im Dienst Fahrten',
    coordinator: 'Teilt Fahrten und Fahrzeuge ein',
    organizer: 'Verwaltet die Veranstaltung und disponiert',
  },
  noGroups: 'Keine Gruppen',
  form: {
    editTitle: 'Teilnehmer bearbeiten',
    optional: 'Optional',
    emailHint:
      'Hierhin geht die Einladung. Ohne Adresse geben Sie den Code selbst weiter.',
    emailInvalid: 'Geben Sie eine Adresse wie lena.vogt@example.com ein.',
    emailChangeHint:
      'Eine geänderte Adresse erhält einen neuen Code. Der alte wird ungültig.',
    send: 'Einladung senden',
    create: 'Einladungscode erstellen',
  },
  detail: {
    title: 'Teilnehmer',
    call: '{{phone}} anrufen',
    deletionTitle: 'Löschung beantragt am {{date}}',
    deletionBody:
      'Ohne Widerruf werden die persönlichen Daten am {{date}} gelöscht. Die Fahrten bleiben ohne Namen erhalten.',
  },
  invitation: {
    code: 'Persönlicher Code',
    codeHint: 'Er gilt einmal und ist nur für diese Person bestimmt.',
    share: 'Code teilen',
    shareText:
      'Ihre Einladung: {{eventName}}\nPersönlicher Code für die Vozi-App: {{code}}\n{{url}}',
    send: 'E-Mail senden',
    resend: 'E-Mail erneut senden',
    resent: 'Die Einladung ist unterwegs',
    undeliverableTitle: 'Die Einladung konnte nicht zugestellt werden',
    undeliverableBody:
      'Der Mailserver hat die E-Mail an {{email}} abgelehnt. Korrigieren Sie die Adresse, senden Sie die E-Mail erneut oder geben Sie den Code selbst weiter.',
    revoke: 'Code widerrufen',
    revokeTitle: 'Code {{code}} widerrufen?',
    revokeBody:
      'Er wird sofort ungültig. Die Person bleibt auf Ihrer Liste, und Sie können einen neuen Code erstellen.',
    missingTitle: 'Kein gültiger Code',
    missingBody: 'Diese Person braucht zum Beitreten einen neuen Code.',
    issue: 'Neuen Code erstellen',
  },
  unsent: {
    count_one: '{{count}} Einladung wurde noch nicht gesendet.',
    count_other: '{{count}} Einladungen wurden noch nicht gesendet.',
    send: 'Senden',
    confirmTitle_one: '{{count}} Einladung senden?',
    confirmTitle_other: '{{count}} Einladungen senden?',
    confirmBody:
      'Alle Teilnehmer mit E-Mail-Adresse, denen ihr persönlicher Code noch nicht gesendet wurde, erhalten ihn jetzt.',
    confirm: 'Jetzt senden',
    sent: 'Die Einladungen sind unterwegs',
  },
  access: {
    deactivate: 'Deaktivieren',
    deactivateTitle: '{{name}} deaktivieren?',
    consequences: {
      rider:
        'Der Zugang endet sofort. Eine noch nicht begonnene Fahrt wird storniert.',
      driver:
        'Zugang und Dienst enden sofort. Die Fahrten gehen zurück an die Disposition.',
      coordinator:
        'Der Zugang endet sofort. Die Person kann keine Fahrten mehr einteilen.',
      organizer:
        'Der Zugang endet sofort. Nur ein anderer Veranstalter kann ihn wiederherstellen.',
    },
    reactivate: 'Wieder aktivieren',
    erase: 'Teilnehmer löschen',
    eraseBody:
      'Name, Kontaktdaten und Code werden endgültig gelöscht. Eine noch nicht begonnene Fahrt wird storniert, frühere Fahrten bleiben ohne Namen erhalten.',
  },
  groups: {
    title: 'Gruppen',
    emptyTitle: 'Noch keine Gruppen',
    emptyBody:
      'Legen Sie Teams, Offizielle oder Helfer an, damit alle ihre eigenen Spiele und Durchsagen sehen.',
    add: 'Gruppe hinzufügen',
    edit: 'Gruppe bearbeiten',
    name: 'Gruppenname',
    delete: 'Gruppe löschen',
    deleteBody:
      'Die Mitglieder bleiben in der Veranstaltung, sehen aber die Spiele dieser Gruppe nicht mehr. Die Durchsagen der Gruppe werden gelöscht.',
    memberCount_one: '{{count}} Mitglied',
    memberCount_other: '{{count}} Mitglieder',
    noMembersTitle: 'Noch keine Mitglieder',
    noMembersBody:
      'Wählen Sie die Teilnehmer aus, die zu dieser Gruppe gehören.',
    addMembers: 'Mitglieder hinzufügen',
    addMember: '{{name}} hinzufügen',
    removeMember: '{{name}} entfernen',
  },
};

export const participantsErrors = {
  participant_joined: 'Diese Person ist der Veranstaltung bereits beigetreten.',
  participant_deactivated:
    'Diese Person ist deaktiviert. Aktivieren Sie sie zuerst wieder.',
  invitation_not_sendable:
    'Zum Senden sind eine E-Mail-Adresse und ein gültiger Code nötig.',
  group_name_taken: 'Eine andere Gruppe hat bereits diesen Namen.',
  group_in_use:
    'Spiele nur für diese Gruppe: {{matchCount}}, als erstes „{{matchTitle}}“. Ändern Sie zuerst deren Gruppen oder löschen Sie sie.',
};
