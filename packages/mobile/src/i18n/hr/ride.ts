export const ride = {};

export const rideErrors = {};
