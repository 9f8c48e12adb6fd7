export const organizer = {};

export const organizerErrors = {
  organizer_required: 'Nur Veranstalter können eine Veranstaltung anlegen.',
  event_has_rides:
    'Diese Veranstaltung hat Fahrten und kann nicht gelöscht werden. Ihr Verlauf ginge verloren.',
  stop_name_taken: 'Eine andere Haltestelle hat bereits diesen Namen.',
  plate_taken: 'Ein anderes Fahrzeug hat bereits dieses Kennzeichen.',
  used_by_open_ride:
    'Wird von einer offenen Fahrt genutzt: {{fromStopName}} → {{toStopName}}. Versuchen Sie es nach deren Ende erneut.',
  used_by_duty_session:
    'Mit diesem Fahrzeug ist ein Fahrer im Dienst. Der Dienst muss zuerst enden.',
  used_by_match:
    'Hier findet das Spiel „{{title}}“ statt. Verlegen oder löschen Sie es zuerst.',
};
