export const driver = {};

export const driverErrors = {};
