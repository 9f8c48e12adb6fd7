export const photos = {
  choose: 'Odaberi sliku',
  replace: 'Zamijeni sliku',
  remove: 'Ukloni sliku',
  uploading: 'Prijenos slike',
  meetingPoint: 'Mjesto susreta',
  showMeetingPoint: 'Prikaži sliku mjesta susreta',
};

export const photosErrors = {
  file_too_large:
    'Datoteka je prevelika. Odaberite datoteku do {{maxMegabytes}}\u00a0MB.',
  invalid_image:
    'Ovu datoteku nije moguće otvoriti kao sliku. Odaberite JPEG, PNG ili WebP.',
  too_many_pixels:
    'Slika je prevelika. Odaberite sliku do {{maxMegapixels}} megapiksela.',
  photo_not_ready: 'Slika se još obrađuje. Pokušajte ponovno za trenutak.',
};
