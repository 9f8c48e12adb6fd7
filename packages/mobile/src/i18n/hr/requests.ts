export const validation = {};

export const requestErrors = {};
