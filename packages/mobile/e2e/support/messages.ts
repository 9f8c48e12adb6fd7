// Arranges chats and announcements, and operates the chat screen.
import type { Locator, Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type {
  Announcement,
  AnnouncementInput,
  Message,
  Ride,
} from '../../src/services/api/types';
import { tapButton } from './locators';
import {
  createDriver,
  createEvent,
  createMember,
  requestRide,
  sendRideActions,
  type TestMember,
} from './scenario';

export async function createClaimedRide(): Promise<{
  rider: TestMember;
  driver: TestMember;
  ride: Ride;
}> {
  const event = await createEvent();
  const rider = await createMember(event, 'rider');
  const driver = await createDriver(event);
  const ride = await sendRideActions(driver, await requestRide(rider), 'claim');
  return { rider, driver, ride };
}

export function postMessage(
  { api }: TestMember,
  ride: Ride,
  body: string,
): Promise<Message> {
  return api.post('/rides/{ride_id}/messages', {
    path: { ride_id: ride.id },
    body: { clientId: randomUUID(), body },
  });
}

export function postAnnouncement(
  { api, event }: TestMember,
  body: string,
  options: Partial<AnnouncementInput> = {},
): Promise<Announcement> {
  return api.post('/events/{event_id}/announcements', {
    path: { event_id: event.id },
    body: { clientId: randomUUID(), body, durationHours: 4, ...options },
  });
}

/** Pass `prepare` to openApp; `connected` resolves once the server has acknowledged a socket event. */
export function watchSocket(): {
  prepare: (page: Page) => Promise<void>;
  connected: Promise<void>;
} {
  let onConnected: () => void;
  const connected = new Promise<void>(resolve => (onConnected = resolve));
  return {
    connected,
    prepare: page => {
      page.on('websocket', socket =>
        socket.on('framereceived', ({ payload }) => {
          if (payload.includes('"status":200')) {
            onConnected();
          }
        }),
      );
      return Promise.resolve();
    },
  };
}

export function getMessageField(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Message' });
}

export async function sendMessage(page: Page, text: string): Promise<void> {
  await getMessageField(page).fill(text);
  await tapButton(page, 'Send');
}
