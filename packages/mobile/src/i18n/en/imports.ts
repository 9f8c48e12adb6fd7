export const imports = {};

export const importsErrors = {
  import_not_ready:
    'The preview is not ready yet. Wait a moment and try again.',
};
