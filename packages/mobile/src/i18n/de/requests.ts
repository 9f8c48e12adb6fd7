const incompatibleRequest =
  'Der Server hat die Anfrage nicht verstanden. Aktualisieren Sie die App und versuchen Sie es erneut.';

export const validation = {
  required: 'Füllen Sie dieses Feld aus.',
  invalid: 'Prüfen Sie diese Angabe.',
};

export const requestErrors = {
  network:
    'Keine Verbindung zum Server. Prüfen Sie Ihr Netz und versuchen Sie es erneut.',
  unexpected: 'Das hat nicht geklappt. Versuchen Sie es erneut.',
  invalid_input:
    'Einige Angaben sind ungültig. Prüfen Sie sie und versuchen Sie es erneut.',
  not_found: 'Das ist nicht mehr verfügbar.',
  body_too_large: 'Das ist zu groß zum Senden.',
  rate_limited:
    'Zu viele Versuche. Warten Sie einige Minuten und versuchen Sie es erneut.',
  internal_error: 'Bei uns ist etwas schiefgelaufen. Versuchen Sie es erneut.',
  server_busy:
    'Vozi ist gerade stark ausgelastet. Versuchen Sie es gleich noch einmal.',
  service_unavailable:
    'Vozi ist gerade nicht erreichbar. Versuchen Sie es gleich noch einmal.',
  malformed_body: incompatibleRequest,
  method_not_allowed: incompatibleRequest,
  unsupported_content_type: incompatibleRequest,
};
