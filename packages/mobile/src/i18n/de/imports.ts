export const imports = {
  open: 'Import',
  fromFile: 'Aus Datei importieren',
  titles: {
    participants: 'Teilnehmer importieren',
    vehicles: 'Fahrzeuge importieren',
    stops: 'Haltestellen importieren',
    matches: 'Spiele importieren',
  },
  guide: {
    intro:
      'Nutzen Sie Ihre vorhandene Liste: Excel (XLSX) oder CSV, mit Überschriften auf Deutsch, Englisch oder Kroatisch. Vor dem Speichern sehen Sie eine Vorschau.',
    introWithCalendar:
      'Nutzen Sie Ihren vorhandenen Spielplan: Excel (XLSX), CSV oder Kalenderdatei (ICS). Vor dem Speichern sehen Sie eine Vorschau.',
    template: 'Vorlage laden',
    required: 'Pflichtspalten',
    optional: 'Optionale Spalten',
  },
  columns: {
    name: 'Name',
    stopName: 'Name',
    first_name: 'Vorname',
    last_name: 'Nachname',
    email: 'E-Mail',
    phone: 'Telefon',
    role: 'Rolle',
    groups: 'Gruppen',
    locale: 'Sprache',
    code: 'Code',
    status: 'Status',
    plate: 'Kennzeichen',
    label: 'Bezeichnung',
    seats: 'Sitzplätze',
    driver_membership_id: 'Fahrer',
    lat: 'Breitengrad',
    lng: 'Längengrad',
    kind: 'Art',
    meeting_note: 'Treffpunkt',
    title: 'Titel',
    home_team: 'Heim',
    away_team: 'Gast',
    starts_at: 'Datum und Uhrzeit',
    date: 'Datum',
    time: 'Uhrzeit',
    stop_id: 'Spielstätte',
    calendar_uid: 'Kalender-ID',
  },
  hints: {
    name: 'Oder Vor- und Nachname in zwei Spalten',
    email: 'Ein Team kann sich eine Adresse teilen',
    phone: 'Zum Beispiel +49 151 5550102',
    role: 'Fahrgast (Standard), Fahrer, Koordinator oder Veranstalter',
    groups: 'Durch Kommas getrennt; neue werden angelegt',
    locale: 'Für die Einladung: Deutsch, Englisch oder Kroatisch',
    plate: 'Zum Beispiel M-AB 1234',
    label: 'Zum Beispiel Van 4',
    seats: 'Ohne den Fahrersitz',
    driver_membership_id: 'Name oder E-Mail eines Ihrer Fahrer',
    stopName: 'Zum Beispiel Hotel Park',
    lat: 'Zum Beispiel 45,8052',
    lng: 'Zum Beispiel 15,9614',
    kind: 'Hotel, Spielstätte, Flughafen oder Sonstiges',
    meeting_note: 'Zum Beispiel Haupteingang, bei den Fahnen',
    title: 'Oder Heim und Gast in zwei Spalten',
    starts_at: 'In einer Spalte oder in zwei',
    stop_id: 'Der Name einer Ihrer Haltestellen',
  },
  chooseFile: 'Datei auswählen',
  change: 'Ändern',
  changeFile: 'Datei ändern',
  uploading: 'Wird hochgeladen…',
  reading: 'Zeilen werden geprüft…',
  needsAnswer: 'Wartet auf Ihre Antwort',
  answerFirst:
    'Eine Angabe geht aus der Datei nicht hervor. Wählen Sie eine Antwort, um die Vorschau zu sehen.',
  needsConnection: 'Für den Import ist eine Verbindung nötig.',
  rowCount_one: '{{count}} Zeile',
  rowCount_other: '{{count}} Zeilen',
  counts: {
    newCount: 'Neu',
    updatedCount: 'Geändert',
    problemCount: 'Fehlerhaft',
  },
  unchanged_one: '{{count}} Zeile ist bereits aktuell.',
  unchanged_other: '{{count}} Zeilen sind bereits aktuell.',
  timezone:
    'Für Zeiten ohne Zone gilt die Zeitzone der Veranstaltung: {{timezone}}.',
  ignoredColumns_one: 'Nicht importierte Spalte: {{headers}}',
  ignoredColumns_other: 'Nicht importierte Spalten: {{headers}}',
  newGroups_one: '{{count}} neue Gruppe',
  newGroups_other: '{{count}} neue Gruppen',
  sections: {
    problem: 'Wird nicht importiert',
    updated: 'Geändert',
    new: 'Neu',
  },
  row: 'Zeile {{number}}',
  entry: 'Eintrag {{number}}',
  showMore: 'Mehr anzeigen',
  unlistedRows: 'Weitere, hier nicht gezeigte Zeilen: {{rowCount}}',
  sendInvitations: 'Einladungen jetzt senden',
  inviteeCount_one: 'An {{count}} Teilnehmer mit neuer E-Mail-Adresse',
  inviteeCount_other: 'An {{count}} Teilnehmer mit neuer E-Mail-Adresse',
  confirm: {
    none: 'Importieren',
    participants_one: '{{count}} Teilnehmer importieren',
    participants_other: '{{count}} Teilnehmer importieren',
    vehicles_one: '{{count}} Fahrzeug importieren',
    vehicles_other: '{{count}} Fahrzeuge importieren',
    stops_one: '{{count}} Haltestelle importieren',
    stops_other: '{{count}} Haltestellen importieren',
    matches_one: '{{count}} Spiel importieren',
    matches_other: '{{count}} Spiele importieren',
  },
  questions: {
    sheet: 'Welches Blatt soll importiert werden?',
    column: 'Welche Spalte enthält „{{column}}“?',
    date_order: 'Wie ist {{subject}} zu lesen?',
    stop: 'Welche Haltestelle ist „{{subject}}“?',
    noVenue: 'Wo finden die Spiele ohne Spielstätte statt?',
  },
  dayFirst: 'Erst Tag, dann Monat',
  monthFirst: 'Erst Monat, dann Tag',
  noStops:
    'Diese Veranstaltung hat noch keine Haltestellen. Legen Sie sie an und importieren Sie dann die Spiele.',
  problems: {
    missing_value: '„{{column}}“ ist leer',
    invalid_value: '„{{value}}“ ist für „{{column}}“ ungültig',
    invalid_value_email: '„{{value}}“ ist keine E-Mail-Adresse',
    invalid_value_phone: '„{{value}}“ ist keine Telefonnummer',
    invalid_value_role: '„{{value}}“ ist keine Rolle',
    invalid_value_locale:
      '„{{value}}“ ist nicht Deutsch, Englisch oder Kroatisch',
    invalid_value_seats: '„{{value}}“ ist keine Sitzzahl von 1 bis 60',
    invalid_value_lat: '„{{value}}“ ist kein Breitengrad wie 45,8052',
    invalid_value_lng: '„{{value}}“ ist kein Längengrad wie 15,9614',
    invalid_value_kind:
      '„{{value}}“ ist nicht Hotel, Spielstätte, Flughafen oder Sonstiges',
    invalid_value_date:
      '„{{value}}“ ist kein gültiges Datum mit Tag, Monat und Jahr',
    invalid_value_time: '„{{value}}“ ist keine Uhrzeit wie 16:30',
    too_long: '„{{column}}“ ist zu lang: „{{value}}“',
    formula_error: 'Die Formel in „{{column}}“ hat kein Ergebnis ({{value}})',
    extra_cells:
      '„{{value}}“ steht hinter der letzten Spalte. Werte mit Trennzeichen brauchen Anführungszeichen',
    summary_row: '„{{value}}“ sieht nach einer Summenzeile aus',
    duplicate_key: 'Wiederholt Nr. {{value}} dieser Datei',
    ambiguous_key:
      'Passt zu mehreren vorhandenen Einträgen. Bearbeiten Sie den richtigen in der App',
    numeric_phone:
      '„{{value}}“ wurde als Zahl gespeichert. Geben Sie die Nummer als Text mit + oder 0 am Anfang ein',
    role_in_use:
      'Bei offener Fahrt oder laufendem Dienst lässt sich die Rolle nicht ändern',
    own_role: 'Ein Import kann Ihre eigene Rolle nicht ändern',
    unknown_driver: '„{{value}}“ ist keiner Ihrer aktiven Fahrer',
    ambiguous_driver:
      '„{{value}}“ passt zu mehreren Fahrern. Nutzen Sie einen eindeutigen Namen oder die E-Mail-Adresse',
    unknown_stop:
      '„{{value}}“ ist keine Ihrer Haltestellen. Wählen Sie oben eine aus',
    unknown_timezone: '„{{value}}“ ist keine bekannte Zeitzone',
    clock_change:
      'Wegen der Zeitumstellung gibt es {{value}} an diesem Tag nicht oder doppelt',
    all_day_entry: 'Ein ganztägiger Eintrag hat keine Anfangszeit',
    cancelled_entry:
      'Im Kalender abgesagt. Löschen Sie das Spiel, falls Sie es schon importiert haben',
    recurring_entry:
      'Ein Serientermin. Legen Sie jeden Termin als eigenes Spiel an',
  },
  failureTitle: 'Nichts wurde importiert',
  expired: 'Diese Vorschau ist abgelaufen. Wählen Sie die Datei erneut aus.',
  refusals: {
    unsupported_format:
      'Dieser Dateityp lässt sich nicht lesen. Speichern Sie die Liste als XLSX oder CSV.',
    legacy_workbook:
      'Dies ist eine alte Excel-Datei (XLS), oder sie hat ein Kennwort. Speichern Sie sie als XLSX ohne Kennwort.',
    unexpected_calendar:
      'Dies ist eine Kalenderdatei. Aus Kalendern lassen sich nur Spiele importieren.',
    damaged_file:
      'Diese Datei ist beschädigt oder unvollständig. Speichern oder exportieren Sie sie erneut.',
    unbalanced_quotes:
      'In Zeile {{number}} steht ein Anführungszeichen falsch. Entfernen Sie es oder speichern Sie die Liste als XLSX.',
    workbook_too_large:
      'Diese Arbeitsmappe ist geöffnet zu groß. Kopieren Sie nur die Liste in eine neue Datei.',
    too_many_rows:
      'Diese Datei hat mehr als {{number}} Zeilen. Teilen Sie sie in kleinere Dateien auf.',
    no_header:
      'Es wurden keine Spaltenüberschriften gefunden. Ergänzen Sie sie über der Liste, wie in der Vorlage.',
    no_rows:
      'Diese Datei enthält nichts zum Importieren. Sie braucht Überschriften und mindestens eine Zeile darunter.',
    processing_failed:
      'Der Server konnte diese Datei nicht verarbeiten. Versuchen Sie es in einigen Minuten erneut.',
  },
  result: {
    title: 'Import abgeschlossen',
    complete:
      'Für spätere Korrekturen ändern Sie die Datei und importieren sie erneut.',
    partial:
      'Einige Zeilen wurden ausgelassen. Korrigieren Sie sie und importieren Sie die Datei erneut; es entstehen keine Duplikate.',
    invitations_one: '{{count}} Einladung wird gesendet.',
    invitations_other: '{{count}} Einladungen werden gesendet.',
    noInvitations:
      'Es wurden keine Einladungen gesendet. Sie können sie später in der Teilnehmerliste senden.',
  },
};

export const importsErrors = {
  import_not_ready:
    'Die Vorschau ist noch nicht fertig. Versuchen Sie es gleich noch einmal.',
};
