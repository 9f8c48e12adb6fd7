const incompatibleRequest =
  'Poslužitelj nije razumio zahtjev. Ažurirajte aplikaciju i pokušajte ponovno.';

export const validation = {
  required: 'Ispunite ovo polje.',
  invalid: 'Provjerite ovu vrijednost.',
};

export const requestErrors = {
  network: 'Nema veze s poslužiteljem. Provjerite mrežu i pokušajte ponovno.',
  unexpected: 'Nije uspjelo. Pokušajte ponovno.',
  invalid_input:
    'Neki podaci nisu ispravni. Provjerite ih i pokušajte ponovno.',
  not_found: 'Ovo više nije dostupno.',
  body_too_large: 'Ovo je preveliko za slanje.',
  rate_limited:
    'Previše pokušaja. Pričekajte nekoliko minuta i pokušajte ponovno.',
  internal_error: 'Došlo je do pogreške na našoj strani. Pokušajte ponovno.',
  server_busy:
    'Vozi je trenutačno preopterećen. Pokušajte ponovno za trenutak.',
  service_unavailable:
    'Usluga je nakratko nedostupna. Pokušajte ponovno za trenutak.',
  malformed_body: incompatibleRequest,
  method_not_allowed: incompatibleRequest,
  unsupported_content_type: incompatibleRequest,
};
