export const location = {
  age: 'Vor {{age}} aktualisiert',
  seconds: '{{seconds}} Sek.',
  unavailable: 'Standort nicht verfügbar',
  markers: {
    lastKnownVehicle: 'Letzter bekannter Standort des Fahrzeugs',
    rider: 'Standort des Fahrgasts',
    vehicle: 'Standort des Fahrzeugs',
  },
  notice: {
    title: 'Ihr Standort wird geteilt',
    body: 'Die Freigabe endet mit Ihrem Dienst oder Ihrer Fahrt.',
  },
  share: {
    title: 'Meinen Standort teilen',
    hint: 'Mit Fahrer und Disposition, nur für diese Fahrt',
    offline: 'Zum Ändern benötigen Sie eine Verbindung',
    denied:
      'Standort nicht verfügbar. Erlauben Sie Vozi den Zugriff auf Ihren Standort.',
    unavailable:
      'Standort nicht verfügbar. Prüfen Sie, ob die Ortung eingeschaltet ist.',
    openSettings: 'Einstellungen öffnen',
  },
};
