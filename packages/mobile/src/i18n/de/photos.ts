export const photos = {
  choose: 'Foto auswählen',
  replace: 'Foto ersetzen',
  remove: 'Foto entfernen',
  uploading: 'Foto wird hochgeladen',
  meetingPoint: 'Treffpunkt',
  showMeetingPoint: 'Foto des Treffpunkts anzeigen',
};

export const photosErrors = {
  file_too_large:
    'Diese Datei ist zu groß. Wählen Sie eine mit höchstens {{maxMegabytes}}\u00a0MB.',
  invalid_image:
    'Diese Datei lässt sich nicht als Foto öffnen. Wählen Sie ein JPEG-, PNG- oder WebP-Bild.',
  too_many_pixels:
    'Dieses Foto ist zu groß. Wählen Sie eines mit höchstens {{maxMegapixels}} Megapixeln.',
  photo_not_ready:
    'Das Foto wird noch verarbeitet. Versuchen Sie es gleich noch einmal.',
};
