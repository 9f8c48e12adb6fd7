export const report = {
  title: 'Bericht',
  period: 'Zeitraum',
  byDay: 'Pro Tag',
  wholeEvent: 'Gesamt',
  rides: 'Fahrten',
  passengers: 'Fahrgäste',
  medianWait: 'Wartezeit (Median)',
  p90Wait: 'Wartezeit (90\u00a0%)',
  noShows: 'Nicht erschienen',
  cancelled: 'Storniert',
  rideCount_one: '{{count}} Fahrt',
  rideCount_other: '{{count}} Fahrten',
  emptyDayTitle: 'Keine Fahrten an diesem Tag',
  emptyEventTitle: 'Noch keine Fahrten',
  emptyBody: 'Eine Fahrt erscheint hier, sobald die Fahrgäste abgeholt wurden.',
  showWholeEvent: 'Gesamtbericht ansehen',
  chart: {
    title: 'Fahrten pro Stunde',
    peak: 'Spitze: {{rideCount}} um {{time}}',
    hour: '{{start}}–{{end}}: {{rides}}',
  },
  routes: {
    title: 'Häufigste Strecken',
    medianWait: 'Wartezeit (Median): {{duration}}',
  },
  drivers: {
    title: 'Fahrten pro Fahrer',
    onDuty: '{{duration}} im Dienst',
    noDuty: 'Kein Dienst erfasst',
    showAll: 'Alle Fahrer',
  },
  definitions: {
    title: 'So wird gezählt',
    rides:
      'Eine Fahrt zählt, sobald die Fahrgäste abgeholt wurden, und zwar an dem Tag und in der Stunde, für die sie angefragt war (Zeitzone: {{city}}). Nichterscheinen und Stornierungen werden getrennt gezählt.',
    wait: 'Die Wartezeit reicht von der gewünschten Zeit bis zur Abholung; bei früherer Abholung ist sie null. Bei der Hälfte der Fahrten war sie nicht länger als der Median, bei neun von zehn nicht länger als der 90-%-Wert.',
    duty: 'Ein laufender Dienst zählt bis jetzt.',
  },
  exports: {
    title: 'Nach Excel exportieren',
    subtitle:
      'Die Dateien umfassen die gesamte Veranstaltung und enthalten personenbezogene Daten.',
    rides: {
      title: 'Fahrten',
      description: 'Alle Fahrten mit Zeiten, Fahrer und Hinweis',
    },
    participants: {
      title: 'Teilnehmer',
      description: 'Mit nicht eingelösten persönlichen Codes, für Ausweise',
    },
    queued: 'Warten auf den Server …',
    building: 'Datei wird erstellt …',
    ready: 'Datei wird heruntergeladen …',
    failed: 'Der Export ist fehlgeschlagen',
  },
};
