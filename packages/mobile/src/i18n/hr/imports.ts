export const imports = {
  open: 'Uvezi',
  fromFile: 'Uvezi iz datoteke',
  titles: {
    participants: 'Uvoz sudionika',
    vehicles: 'Uvoz vozila',
    stops: 'Uvoz stajališta',
    matches: 'Uvoz utakmica',
  },
  guide: {
    intro:
      'Upotrijebite popis koji već imate: Excel (XLSX) ili CSV, s nazivima stupaca na hrvatskom, engleskom ili njemačkom. Prije spremanja vidjet ćete pregled.',
    introWithCalendar:
      'Upotrijebite raspored koji već imate: Excel (XLSX), CSV ili kalendar (ICS). Prije spremanja vidjet ćete pregled.',
    template: 'Preuzmi predložak',
    required: 'Obavezni stupci',
    optional: 'Neobavezni stupci',
  },
  columns: {
    name: 'Ime i prezime',
    stopName: 'Naziv',
    first_name: 'Ime',
    last_name: 'Prezime',
    email: 'E-pošta',
    phone: 'Mobitel',
    role: 'Uloga',
    groups: 'Grupe',
    locale: 'Jezik',
    code: 'Kod',
    status: 'Status',
    plate: 'Registracija',
    label: 'Naziv',
    seats: 'Broj sjedala',
    driver_membership_id: 'Vozač',
    lat: 'Geografska širina',
    lng: 'Geografska dužina',
    kind: 'Vrsta',
    meeting_note: 'Gdje čekati',
    title: 'Naziv',
    home_team: 'Domaćin',
    away_team: 'Gost',
    starts_at: 'Datum i vrijeme',
    date: 'Datum',
    time: 'Vrijeme',
    stop_id: 'Borilište',
    calendar_uid: 'Oznaka u kalendaru',
  },
  hints: {
    name: 'U jednom ili u dva stupca',
    email: 'Ekipa može dijeliti jednu adresu',
    phone: 'Npr. +385 91 555 0101',
    role: 'Putnik (zadano), vozač, koordinator ili organizator',
    groups: 'Odvojene zarezom; nove se dodaju same',
    locale: 'Za pozivnicu: hrvatski, engleski ili njemački',
    plate: 'Npr. ZG 1234-AB',
    label: 'Npr. Kombi 4',
    seats: 'Bez vozačeva sjedala',
    driver_membership_id: 'Ime ili e-adresa jednog od Vaših vozača',
    stopName: 'Npr. Hotel Park',
    lat: 'Npr. 45,8052',
    lng: 'Npr. 15,9614',
    kind: 'Hotel, borilište, zračna luka ili ostalo',
    meeting_note: 'Npr. glavni ulaz, kod zastava',
    title: 'Ili Domaćin i Gost u dva stupca',
    starts_at: 'U jednom ili u dva stupca',
    stop_id: 'Naziv jednog od Vaših stajališta',
  },
  chooseFile: 'Odaberi datoteku',
  change: 'Promijeni',
  changeFile: 'Promijeni datoteku',
  uploading: 'Prijenos…',
  reading: 'Provjera redaka…',
  needsAnswer: 'Čeka Vaš odgovor',
  answerFirst:
    'Jedan podatak nije jasan iz datoteke. Odaberite odgovor da biste vidjeli pregled.',
  needsConnection: 'Za uvoz je potrebna veza.',
  rowCount_one: '{{count}} redak',
  rowCount_few: '{{count}} retka',
  rowCount_other: '{{count}} redaka',
  counts: {
    newCount: 'Novo',
    updatedCount: 'Izmijenjeno',
    problemCount: 'Za ispravak',
  },
  unchanged_one: '{{count}} redak već je ažuran.',
  unchanged_few: '{{count}} retka već su ažurna.',
  unchanged_other: '{{count}} redaka već je ažurno.',
  timezone:
    'Za vremena bez zone vrijedi vremenska zona događaja: {{timezone}}.',
  ignoredColumns_one: 'Stupci koji se ne uvoze: {{headers}}',
  ignoredColumns_few: 'Stupci koji se ne uvoze: {{headers}}',
  ignoredColumns_other: 'Stupci koji se ne uvoze: {{headers}}',
  newGroups_one: '{{count}} nova grupa',
  newGroups_few: '{{count}} nove grupe',
  newGroups_other: '{{count}} novih grupa',
  sections: {
    problem: 'Neće se uvesti',
    updated: 'Izmijenjeno',
    new: 'Novo',
  },
  row: 'Redak {{number}}',
  entry: 'Unos {{number}}',
  showMore: 'Prikaži više',
  unlistedRows: 'Ostali redci, koji ovdje nisu prikazani: {{rowCount}}',
  sendInvitations: 'Odmah pošalji pozivnice',
  inviteeCount_one: 'Za {{count}} sudionika s novom e-adresom',
  inviteeCount_few: 'Za {{count}} sudionika s novom e-adresom',
  inviteeCount_other: 'Za {{count}} sudionika s novom e-adresom',
  confirm: {
    none: 'Uvezi',
    participants_one: 'Uvezi {{count}} sudionika',
    participants_few: 'Uvezi {{count}} sudionika',
    participants_other: 'Uvezi {{count}} sudionika',
    vehicles_one: 'Uvezi {{count}} vozilo',
    vehicles_few: 'Uvezi {{count}} vozila',
    vehicles_other: 'Uvezi {{count}} vozila',
    stops_one: 'Uvezi {{count}} stajalište',
    stops_few: 'Uvezi {{count}} stajališta',
    stops_other: 'Uvezi {{count}} stajališta',
    matches_one: 'Uvezi {{count}} utakmicu',
    matches_few: 'Uvezi {{count}} utakmice',
    matches_other: 'Uvezi {{count}} utakmica',
  },
  questions: {
    sheet: 'Koji list želite uvesti?',
    column: 'U kojem je stupcu podatak „{{column}}“?',
    date_order: 'Kako treba čitati datum {{subject}}?',
    stop: 'Koje je stajalište „{{subject}}“?',
    noVenue: 'Gdje se igraju utakmice bez borilišta?',
  },
  dayFirst: 'Dan, zatim mjesec',
  monthFirst: 'Mjesec, zatim dan',
  noStops:
    'Ovaj događaj još nema stajališta. Najprije ih dodajte, a zatim uvezite utakmice.',
  problems: {
    missing_value: 'Polje „{{column}}“ je prazno',
    invalid_value: '„{{value}}“ nije ispravna vrijednost za polje „{{column}}“',
    invalid_value_email: '„{{value}}“ nije e-adresa',
    invalid_value_phone: '„{{value}}“ nije broj telefona',
    invalid_value_role: '„{{value}}“ nije uloga',
    invalid_value_locale: '„{{value}}“ nije hrvatski, engleski ni njemački',
    invalid_value_seats: '„{{value}}“ nije broj sjedala od 1 do 60',
    invalid_value_lat: '„{{value}}“ nije geografska širina poput 45,8052',
    invalid_value_lng: '„{{value}}“ nije geografska dužina poput 15,9614',
    invalid_value_kind:
      '„{{value}}“ nije hotel, borilište, zračna luka ni ostalo',
    invalid_value_date:
      '„{{value}}“ nije ispravan datum s danom, mjesecom i godinom',
    invalid_value_time: '„{{value}}“ nije vrijeme poput 16:30',
    too_long: 'Polje „{{column}}“ je predugo: „{{value}}“',
    formula_error: 'Formula u polju „{{column}}“ nema rezultat ({{value}})',
    extra_cells:
      '„{{value}}“ je iza zadnjeg stupca. Vrijednost koja sadrži razdjelnik stavite u navodnike',
    summary_row: '„{{value}}“ izgleda kao zbroj',
    duplicate_key: 'Ponavlja br. {{value}} iz ove datoteke',
    ambiguous_key:
      'Odgovara većem broju postojećih unosa. Uredite pravi u aplikaciji',
    numeric_phone:
      '„{{value}}“ je spremljeno kao broj. Upišite telefon kao tekst koji počinje s + ili 0',
    role_in_use:
      'Uloga se ne može mijenjati tijekom otvorene vožnje ili dužnosti',
    own_role: 'Uvozom ne možete promijeniti vlastitu ulogu',
    unknown_driver: '„{{value}}“ nije među Vašim aktivnim vozačima',
    ambiguous_driver:
      '„{{value}}“ odgovara većem broju vozača. Upišite jedinstveno ime ili e-adresu',
    unknown_stop:
      '„{{value}}“ nije među Vašim stajalištima. Odaberite ga iznad',
    unknown_timezone: '„{{value}}“ nije poznata vremenska zona',
    clock_change:
      'Zbog pomicanja sata vrijeme {{value}} tog se dana preskače ili ponavlja',
    all_day_entry: 'Cjelodnevni unos nema vrijeme početka',
    cancelled_entry:
      'Otkazano u kalendaru. Ako ste utakmicu već uvezli, izbrišite je',
    recurring_entry:
      'Ponavljajući unos. Svaki termin dodajte kao zasebnu utakmicu',
  },
  failureTitle: 'Ništa nije uvezeno',
  expired: 'Ovaj je pregled istekao. Ponovno odaberite datoteku.',
  refusals: {
    unsupported_format:
      'Ovu vrstu datoteke nije moguće pročitati. Spremite popis kao XLSX ili CSV.',
    legacy_workbook:
      'Ovo je stara Excelova datoteka (XLS) ili ima lozinku. Spremite je kao XLSX bez lozinke.',
    unexpected_calendar:
      'Ovo je kalendar. Iz kalendara se mogu uvesti samo utakmice.',
    damaged_file:
      'Datoteka je oštećena ili nepotpuna. Ponovno je spremite ili izvezite.',
    unbalanced_quotes:
      'U retku {{number}} navodnik je na pogrešnom mjestu. Uklonite ga ili spremite popis kao XLSX.',
    workbook_too_large:
      'Ova je radna knjiga prevelika kad se otvori. Kopirajte samo popis u novu datoteku.',
    too_many_rows:
      'Datoteka ima više od {{number}} redaka. Podijelite je u manje datoteke.',
    no_header:
      'Nazivi stupaca nisu pronađeni. Dodajte ih u redak iznad popisa, kao u predlošku.',
    no_rows:
      'U datoteci nema ničega za uvoz. Potrebni su nazivi stupaca i barem jedan redak ispod njih.',
    processing_failed:
      'Poslužitelj nije uspio obraditi datoteku. Pokušajte ponovno za nekoliko minuta.',
  },
  result: {
    title: 'Uvoz je završen',
    complete:
      'Želite li poslije nešto ispraviti, uredite datoteku i ponovno je uvezite.',
    partial:
      'Neki su redci izostavljeni. Ispravite ih i ponovno uvezite datoteku; ništa se neće udvostručiti.',
    invitations_one: 'Šalje se {{count}} pozivnica.',
    invitations_few: 'Šalju se {{count}} pozivnice.',
    invitations_other: 'Šalje se {{count}} pozivnica.',
    noInvitations:
      'Pozivnice nisu poslane. Možete ih poslati poslije, s popisa sudionika.',
  },
};

export const importsErrors = {
  import_not_ready:
    'Pregled još nije spreman. Pričekajte trenutak i pokušajte ponovno.',
};
