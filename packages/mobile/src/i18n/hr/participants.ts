export const participants = {
  title: 'Sudionici',
  count_one: '{{count}} sudionik',
  count_few: '{{count}} sudionika',
  count_other: '{{count}} sudionika',
  search: 'Ime ili e-adresa',
  noResults: 'Nitko ne odgovara ovoj pretrazi i filtrima.',
  showEveryone: 'Prikaži sve',
  emptyTitle: 'Zasad ste samo Vi ovdje',
  emptyBody:
    'Pozovite putnike, vozače i koordinatore svojeg događaja. Svatko dobiva osobni kod.',
  invite: 'Pozovi sudionika',
  all: 'Sve',
  fields: {
    name: 'Ime i prezime',
    email: 'E-adresa',
    phone: 'Telefon',
    locale: 'Jezik e-pošte',
    role: 'Uloga',
    status: 'Status',
    group: 'Grupa',
    groups: 'Grupe',
    account: 'Korisnički račun',
  },
  statuses: {
    not_mailed: 'E-poruka nije poslana',
    invited: 'Pozvan',
    undeliverable: 'E-poruka nije isporučena',
    code_revoked: 'Kod opozvan',
    joined: 'Pridružen',
    deactivated: 'Deaktiviran',
    deletion_requested: 'Zatraženo brisanje',
  },
  roleDescriptions: {
    rider: 'Traži vožnje',
    driver: 'Stupa na dužnost i preuzima vožnje',
    coordinator: 'Raspoređuje vožnje i vozila',
    organizer: 'Upravlja događajem i raspoređuje vožnje',
  },
  noGroups: 'Bez grupe',
  form: {
    editTitle: 'Uredi sudionika',
    optional: 'Neobavezno',
    emailHint:
      'Na ovu adresu stiže pozivnica. Bez adrese kod prosljeđujete sami.',
    emailInvalid: 'Unesite adresu u obliku ana.kovac@example.com.',
    emailChangeHint:
      'Na promijenjenu adresu stiže novi kod, a stari prestaje vrijediti.',
    send: 'Pošalji pozivnicu',
    create: 'Izradi pozivni kod',
  },
  detail: {
    title: 'Sudionik',
    call: 'Nazovi {{phone}}',
    deletionTitle: 'Brisanje zatraženo: {{date}}',
    deletionBody:
      'Ako osoba ne povuče zahtjev, {{date}} brišu se njezini osobni podaci. Vožnje ostaju, bez imena.',
  },
  invitation: {
    code: 'Osobni kod',
    codeHint: 'Vrijedi jednom i namijenjen je samo ovoj osobi.',
    share: 'Podijeli kod',
    shareText:
      'Vaša pozivnica: {{eventName}}\nOsobni kod za aplikaciju Vozi: {{code}}\n{{url}}',
    send: 'Pošalji e-poruku',
    resend: 'Ponovno pošalji e-poruku',
    resent: 'Pozivnica je na putu',
    undeliverableTitle: 'Pozivnicu nije bilo moguće isporučiti',
    undeliverableBody:
      'Poslužitelj e-pošte odbio je poruku za {{email}}. Ispravite adresu, ponovno pošaljite poruku ili sami proslijedite kod.',
    revoke: 'Opozovi kod',
    revokeTitle: 'Opozvati kod {{code}}?',
    revokeBody:
      'Kod odmah prestaje vrijediti. Sudionik ostaje na popisu i možete mu izdati novi kod.',
    missingTitle: 'Nema važećeg koda',
    missingBody: 'Ovoj je osobi za pridruživanje potreban novi kod.',
    issue: 'Izdaj novi kod',
  },
  unsent: {
    count_one: '{{count}} pozivnica još nije poslana.',
    count_few: '{{count}} pozivnice još nisu poslane.',
    count_other: '{{count}} pozivnica još nije poslano.',
    send: 'Pošalji',
    confirmTitle_one: 'Poslati {{count}} pozivnicu?',
    confirmTitle_few: 'Poslati {{count}} pozivnice?',
    confirmTitle_other: 'Poslati {{count}} pozivnica?',
    confirmBody:
      'Svi sudionici s e-adresom kojima osobni kod još nije poslan sada će ga dobiti.',
    confirm: 'Pošalji sada',
    sent: 'Pozivnice su na putu',
  },
  access: {
    deactivate: 'Deaktiviraj',
    deactivateTitle: 'Deaktivirati sudionika „{{name}}”?',
    consequences: {
      rider:
        'Osoba odmah gubi pristup. Vožnja koja još nije počela otkazuje se.',
      driver:
        'Osoba odmah gubi pristup. Dužnost joj završava, a vožnje se vraćaju dispečeru.',
      coordinator:
        'Osoba odmah gubi pristup i više ne može raspoređivati vožnje.',
      organizer:
        'Pristup odmah prestaje. Može ga vratiti samo drugi organizator.',
    },
    reactivate: 'Ponovno aktiviraj',
    erase: 'Izbriši sudionika',
    eraseBody:
      'Ime, podaci za kontakt i kod trajno se brišu. Vožnja koja još nije počela otkazuje se, a prošle vožnje ostaju, bez imena.',
  },
  groups: {
    title: 'Grupe',
    emptyTitle: 'Još nema grupa',
    emptyBody:
      'Dodajte ekipe, službene osobe ili volontere kako bi svatko vidio svoje utakmice i objave.',
    add: 'Dodaj grupu',
    edit: 'Uredi grupu',
    name: 'Naziv grupe',
    delete: 'Izbriši grupu',
    deleteBody:
      'Članovi ostaju na događaju, ali više ne vide utakmice ove grupe. Njezine se objave brišu.',
    memberCount_one: '{{count}} član',
    memberCount_few: '{{count}} člana',
    memberCount_other: '{{count}} članova',
    noMembersTitle: 'Još nema članova',
    noMembersBody: 'Odaberite sudionike koji pripadaju ovoj grupi.',
    addMembers: 'Dodaj članove',
    addMember: 'Dodaj: {{name}}',
    removeMember: 'Ukloni: {{name}}',
  },
};

export const participantsErrors = {
  participant_joined: 'Ova se osoba već pridružila događaju.',
  participant_deactivated:
    'Ovaj je sudionik deaktiviran. Najprije ga ponovno aktivirajte.',
  invitation_not_sendable: 'Za slanje su potrebni e-adresa i važeći kod.',
  group_name_taken: 'Druga grupa već ima ovaj naziv.',
  group_in_use:
    'Broj utakmica samo za ovu grupu: {{matchCount}}, a prva je „{{matchTitle}}”. Najprije im promijenite grupe ili ih izbrišite.',
};
