// Arranges positions, and reads what the server stored.
import type { Locator, Page } from '@playwright/test';
import axios from 'axios';
import type { Coordinates } from '../../src/adapters/dependencies';
import { API_URL } from './environment';
import type { TestMember } from './scenario';

/** 1.2 km from Hotel Park. */
export const DISTANT_POINT = { lat: 45.811, lng: 15.9745 };
/** 0.5 km from Hotel Park. */
export const NEARBY_POINT = { lat: 45.8075, lng: 15.967 };

export function buildGeolocationOptions({ lat, lng }: Coordinates) {
  return {
    permissions: ['geolocation'],
    geolocation: { latitude: lat, longitude: lng },
  };
}

export async function sendPing(
  { api, event }: TestMember,
  coordinates: Coordinates,
): Promise<void> {
  const at = new Date().toISOString();
  await api.post('/pings', {
    body: { eventId: event.id, ...coordinates, accuracyM: 8, at },
  });
}

export async function countStoredPings({
  membershipId,
}: TestMember): Promise<number> {
  const url = `${API_URL}/dev/members/${membershipId}/pings`;
  return (await axios.get<{ count: number }>(url)).data.count;
}

export function getMarker(page: Page, label: string): Locator {
  return page.getByTestId('preview-map').getByLabel(label, { exact: true });
}
