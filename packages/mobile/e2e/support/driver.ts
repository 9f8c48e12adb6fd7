// Steps on a driver's phone.
import type { Locator, Page } from '@playwright/test';
import { createClientAction } from '../../src/services/api/clientAction';
import type { Ride, RideInput } from '../../src/services/api/types';
import { buildGeolocationOptions } from './location';
import { tapButton } from './locators';
import { createRide, sendRideActions, type TestMember } from './scenario';

/** Options of `openApp` for a phone in central Zagreb that may use its location. */
export const LOCATED_PHONE = buildGeolocationOptions({
  lat: 45.812,
  lng: 15.96,
});

export function getDutySwitch(page: Page): Locator {
  return page.getByRole('switch', { name: 'On duty' });
}

export function getTab(page: Page, name: string): Locator {
  return page.getByRole('tab', { name });
}

export async function startDuty(page: Page): Promise<void> {
  await getDutySwitch(page).tap();
  await tapButton(page, 'Continue');
}

export async function createAssignedRide(
  driver: TestMember,
  details?: Partial<RideInput>,
): Promise<Ride> {
  return sendRideActions(
    driver,
    await createRide(driver.event, details),
    'claim',
  );
}

export function unassignRide({ api }: TestMember, ride: Ride): Promise<Ride> {
  return api.post('/rides/{ride_id}/unassign', {
    path: { ride_id: ride.id },
    body: { ...createClientAction(), expectedVersion: ride.version },
  });
}
