import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Text } from 'react-native';
import { BehaviorSubject, NEVER, Subject } from 'rxjs';
import { buildRide } from '../../../../testing/buildRide';
import { buildVehicle, DRIVER } from '../../../../testing/buildVehicle';
import { renderWithProviders } from '../../../../testing/renderWithProviders';
import type { MapViewProps } from '../../../adapters/dependencies';
import * as rideRowModule from '../../../components/dispatch/RideRow';
import { useUserServices } from '../../../context/SessionContext';
import { MINUTE_MS, SECOND_MS } from '../../../helpers/durations';
import { createQueryClient } from '../../../services/api/queryClient';
import type { PositionsChanged } from '../../../services/api/types';
import { PositionStore } from '../../../services/location/PositionStore';
import { applySocketEvents } from '../../../services/realtime/cacheUpdates';
import { RideCache } from '../../../services/rides/RideCache';
import type { UserServices } from '../../../services/userServices';
import { DispatchBoardScreen } from './DispatchBoardScreen';

jest.mock('../../../context/SessionContext', () => ({
  useUserServices: jest.fn(),
}));
jest.mock('../../../context/ActiveEventContext', () => ({
  useMembership: () => ({
    role: 'coordinator',
    event: { id: 'event', name: 'Zagreb Cup', timezone: 'Europe/Zagreb' },
  }),
}));

const START_TIME = '2027-07-13T12:00:00Z';
const REGION = { lat: 45.8, lng: 16, latDelta: 0.2, lngDelta: 0.1 };
const VAN = buildVehicle({ load: 1 });
const RIDES = [
  buildRide({ id: 'pending' }),
  buildRide({
    id: 'active',
    status: 'picked_up',
    driver: DRIVER,
    vehicle: VAN,
  }),
];

const rideRowSpy = jest.spyOn(rideRowModule, 'RideRow');

function FakeMapView({ markers, onRegionChange }: MapViewProps) {
  useEffect(() => onRegionChange?.(REGION), [onRegionChange]);
  return markers.map(({ key, accessibilityLabel, coordinates }) => (
    <Text key={key}>{`${accessibilityLabel} at ${coordinates.lat}`}</Text>
  ));
}

function buildPosition(lat: number) {
  return {
    vehicleId: VAN.id,
    driverMembershipId: DRIVER.membershipId,
    lat,
    lng: REGION.lng,
    at: new Date().toISOString(),
  };
}

function getResponse(template: string) {
  const itemsByTemplate: Record<string, unknown[]> = {
    '/events/{event_id}/rides': RIDES,
    '/events/{event_id}/vehicles': [VAN],
    // The periodic refetch comes at a random time, and must not renew the position.
    '/events/{event_id}/vehicle-positions': [
      { ...buildPosition(REGION.lat), at: START_TIME },
    ],
  };
  return Promise.resolve({
    items: itemsByTemplate[template] ?? [],
    nextCursor: null,
    serverTime: new Date().toISOString(),
  });
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Uses the real caches and position store, behind a fake API and socket. */
async function renderBoard() {
  const pings$ = new Subject<PositionsChanged>();
  const sendRequest = jest.fn(getResponse);
  const queryClient = createQueryClient();
  const services = {
    session: { userId: 'user' },
    api: { get: sendRequest },
    queryClient,
    queue: { items$: new BehaviorSubject([]) },
    realtime: {
      status$: new BehaviorSubject('connected'),
      observeEvent: (name: string) =>
        name === 'vehicle.ping' ? pings$ : NEVER,
    },
    rideCache: new RideCache(queryClient),
    positionStore: new PositionStore(),
  } as unknown as UserServices;
  applySocketEvents(services.realtime, queryClient, services.rideCache);
  services.positionStore.applySocketEvents(services.realtime);
  jest.mocked(useUserServices).mockReturnValue(services);

  renderWithProviders(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer>
        <DispatchBoardScreen />
      </NavigationContainer>
    </QueryClientProvider>,
    { MapView: FakeMapView },
  );
  // The map and the sheet mount once their container, an ancestor of this button, has a height.
  fireEvent(screen.getByRole('button', { name: 'Settings' }), 'layout', {
    nativeEvent: { layout: { height: 800 } },
  });
  await advanceTime(SECOND_MS);

  async function receivePing(lat: number) {
    act(() =>
      pings$.next({
        eventId: 'event',
        vehicles: [buildPosition(lat)],
        rides: [],
      }),
    );
    await advanceTime(10 * SECOND_MS);
  }

  return { sendRequest, receivePing };
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse(START_TIME) }));
afterEach(() => jest.useRealTimers());

test('moves the marker for a ping', async () => {
  const { receivePing } = await renderBoard();

  await receivePing(45.81);

  expect(screen.getByText('Van 4 · Marko at 45.81')).toBeOnTheScreen();
});

test.each(['Pending', 'Active'])(
  'renders no row of the %s list for a ping',
  async name => {
    const { receivePing } = await renderBoard();
    fireEvent.press(screen.getByRole('tab', { name }));
    expect(rideRowSpy.mock.lastCall?.[0].ride.id).toBe(name.toLowerCase());
    rideRowSpy.mockClear();

    await receivePing(45.81);

    expect(rideRowSpy).not.toHaveBeenCalled();
  },
);

test('sends no request for a ping', async () => {
  const { receivePing, sendRequest } = await renderBoard();
  sendRequest.mockClear();

  await receivePing(45.81);

  expect(sendRequest).not.toHaveBeenCalled();
});

test('flags a ride after two minutes without a ping, until the next one', async () => {
  const { receivePing } = await renderBoard();
  await advanceTime(2.2 * MINUTE_MS);
  expect(screen.getByText('1 active ride needs attention')).toBeOnTheScreen();

  await receivePing(45.81);

  expect(screen.queryByText('1 active ride needs attention')).toBeNull();
});
