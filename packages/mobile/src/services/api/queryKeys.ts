// Query keys. A key is a prefix of the keys of everything that belongs to it.

export function getAccountKey(): readonly unknown[] {
  return ['account'];
}

/** `segments` name a resource of the event and its parameters, as in `'stops'`. */
export function getEventKey(
  eventId: string,
  ...segments: unknown[]
): readonly unknown[] {
  return ['events', eventId, ...segments];
}

export function getAllRidesKey(): readonly unknown[] {
  return ['rides'];
}

export function getRideKey(
  rideId: string,
  ...segments: unknown[]
): readonly unknown[] {
  return [...getAllRidesKey(), rideId, ...segments];
}

export function getPhotoKey(photoId: string): readonly unknown[] {
  return ['photos', photoId];
}
