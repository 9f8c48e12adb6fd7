export const dispatch = {};

export const dispatchErrors = {};
