export const auth = {};

export const authErrors = {};
