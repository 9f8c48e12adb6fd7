export const auth = {
  headline: 'Vaš prijevoz na\nsvaku utakmicu.',
  tagline: 'Zatražite, pratite i koordinirajte prijevoz na svojem događaju.',
  continueWith: 'Nastavi uz {{provider}}',
  accessNote: 'Pristup odobrava organizator Vašeg događaja.',
  noAccess: 'Nema pristupa',
  invitationTitle: 'Potrebna Vam je pozivnica',
  invitationBody:
    'Pristup daje organizator događaja. Unesite kod od 8 znakova koji ste dobili.',
  deactivatedTitle: 'Vaš je pristup ukinut',
  deactivatedBody:
    'Organizator događaja „{{eventName}}” isključio je Vaš pristup. Zatražite da ga vrati ili unesite kod drugog događaja.',
  joinTitle: 'Pridružite se drugom događaju',
  inviteCode: 'Pozivni kod',
  codeIncomplete: 'Unesite svih 8 znakova.',
  join: 'Pridruži se događaju',
  signedInAs: 'Prijavljeni ste kao {{account}}',
  yourEvents: 'Vaši događaji',
  enterCode: 'Unesi pozivni kod',
  eventDay: '{{dayNumber}}. dan od {{dayCount}}',
  phases: {
    current: 'U tijeku',
    upcoming: 'Nadolazeći',
    past: 'Završeni',
  },
};

export const authErrors = {
  unauthenticated: 'Vaša je prijava istekla. Prijavite se ponovno.',
  invalid_id_token:
    'Prijava nije uspjela. Provjerite datum i vrijeme na telefonu pa pokušajte ponovno.',
  no_access: 'Nemate pristup ovom događaju. Obratite se organizatoru.',
  role_forbidden: 'Vaša uloga to ne dopušta.',
  invalid_code:
    'Ovaj kod nije valjan. Provjerite ga ili zatražite novi od organizatora.',
  code_already_used: 'Ovaj je kod već iskorišten.',
  already_member:
    'Ovom ste se događaju već pridružili vlastitom pozivnicom. Ovaj kod pripada drugoj osobi.',
  last_organizer: 'Događaj mora imati barem jednog aktivnog organizatora.',
  role_in_use:
    'Uloga se ne može promijeniti tijekom otvorene vožnje ili dužnosti.',
};
