import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildRide } from '../../../testing/buildRide';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import type { Ride } from '../../services/api/types';
import { RideActionButtons } from './RideActionButtons';
import { RideActionProvider } from './RideActionContext';

const mockQueueRideAction = jest.fn();

jest.mock('../../hooks/connection/useQueue', () => ({
  useQueueRideAction: () => mockQueueRideAction,
}));
jest.mock('../../hooks/useEventClock', () => ({
  useEventClock: () => ({ timezone: 'Europe/Zagreb', today: '2027-07-13' }),
}));

function buildButtons(ride: Ride) {
  return (
    <RideActionProvider>
      <RideActionButtons ride={ride} onBack={jest.fn()} />
    </RideActionProvider>
  );
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-07-13T12:00:00Z') });
  mockQueueRideAction.mockClear();
});

test.each([
  [1900, 1],
  [2000, 2],
])(
  'a second tap after %i ms leaves %i queued',
  async (delayMs, expectedCount) => {
    renderWithProviders(buildButtons(buildRide({ status: 'assigned' })));
    await pressButton('Picked up');
    screen.rerender(buildButtons(buildRide({ status: 'picked_up' })));
    await act(() => jest.advanceTimersByTimeAsync(delayMs));

    await pressButton('Arrived');

    expect(mockQueueRideAction).toHaveBeenCalledTimes(expectedCount);
  },
);

test('a claim 60 min early needs no confirmation', async () => {
  const ride = buildRide({
    isScheduled: true,
    requestedFor: '2027-07-13T13:00:00Z',
  });
  renderWithProviders(buildButtons(ride));

  await pressButton('Claim');

  expect(mockQueueRideAction).toHaveBeenCalledWith(ride, 'claim');
});

test.each([
  ['Claim', 'requested'],
  ['Picked up', 'assigned'],
] as const)(
  '%s 61 min early first says that the seats stay reserved',
  async (label, status) => {
    const ride = buildRide({
      status,
      isScheduled: true,
      requestedFor: '2027-07-13T13:01:00Z',
    });
    renderWithProviders(buildButtons(ride));

    await pressButton(label);

    expect(
      await screen.findByText(/Today, 15:01. The seats stay reserved/),
    ).toBeOnTheScreen();
    expect(mockQueueRideAction).not.toHaveBeenCalled();
  },
);

test('cancelling the No-show confirmation queues nothing', async () => {
  renderWithProviders(buildButtons(buildRide({ status: 'assigned' })));
  await pressButton('No-show');

  await pressButton('Cancel');

  expect(mockQueueRideAction).not.toHaveBeenCalled();
});
