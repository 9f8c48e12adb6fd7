export const imports = {};

export const importsErrors = {
  import_not_ready:
    'Pregled još nije spreman. Pričekajte trenutak i pokušajte ponovno.',
};
