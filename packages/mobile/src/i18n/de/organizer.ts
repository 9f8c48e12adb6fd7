export const organizer = {};

export const organizerErrors = {};
