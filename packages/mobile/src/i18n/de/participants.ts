export const participants = {};

export const participantsErrors = {};
