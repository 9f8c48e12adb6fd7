export const imports = {};

export const importsErrors = {
  import_not_ready:
    'Die Vorschau ist noch nicht fertig. Versuchen Sie es gleich noch einmal.',
};
