export const offline = {
  changesPending: 'Izvan mreže – promjene na čekanju',
  lastKnownData: 'Izvan mreže – spremljeni podaci',
  waitingToSync: 'Čeka slanje',
  blocked: 'Slanje stalno ne uspijeva i zadržava Vaše kasnije promjene.',
  dismiss: 'Ukloni',
  discard: 'Odbaci',
  failedMessage: 'Poruka nije poslana: „{{text}}”',
  failedActions: {
    claim: 'Prihvaćanje nije uspjelo: {{route}}',
    'pick-up': 'Preuzimanje putnika nije spremljeno: {{route}}',
    arrive: 'Dolazak nije spremljen: {{route}}',
    'no-show': 'Nedolazak nije spremljen: {{route}}',
    cancel: 'Otkazivanje nije uspjelo: {{route}}',
  },
};
