export const location = {
  age: 'Ažurirano prije {{age}}',
  seconds: '{{seconds}} s',
  unavailable: 'Lokacija nije dostupna',
  markers: {
    lastKnownVehicle: 'Posljednja poznata lokacija vozila',
    rider: 'Lokacija putnika',
    vehicle: 'Lokacija vozila',
  },
  notice: {
    title: 'Dijelite svoju lokaciju',
    body: 'Dijeljenje prestaje sa završetkom dužnosti ili vožnje.',
  },
  share: {
    title: 'Dijeli moju lokaciju',
    hint: 'S vozačem i dispečerom, samo za ovu vožnju',
    offline: 'Za promjenu je potrebna internetska veza',
    denied:
      'Lokacija nije dostupna. Dopustite aplikaciji Vozi pristup lokaciji.',
    unavailable:
      'Lokacija nije dostupna. Provjerite je li uključena na uređaju.',
    openSettings: 'Otvori postavke',
  },
};
