export const organizer = {};

export const organizerErrors = {
  organizer_required: 'Događaj može izraditi samo organizator.',
  event_has_rides:
    'Ovaj događaj ima vožnje pa se ne može izbrisati. Izgubila bi se njihova povijest.',
  stop_name_taken: 'Već postoji stajalište s ovim nazivom.',
  plate_taken: 'Već postoji vozilo s ovom registracijom.',
  used_by_open_ride:
    'Koristi se u otvorenoj vožnji: {{fromStopName}} → {{toStopName}}. Pokušajte ponovno kad vožnja završi.',
  used_by_duty_session:
    'U ovom je vozilu vozač na dužnosti. Njegova dužnost najprije mora završiti.',
  used_by_match:
    'Ovdje se igra utakmica „{{title}}”. Najprije je premjestite ili izbrišite.',
};
