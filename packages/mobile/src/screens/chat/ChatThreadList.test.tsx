import { FlatList } from 'react-native';
import { buildThread } from '../../../testing/buildMessage';
import { buildRide } from '../../../testing/buildRide';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { useQueueItems } from '../../hooks/connection/useQueue';
import { useChatThread } from '../../hooks/messages/useMessages';
import type { QueueItem } from '../../services/offline/queueItems';
import { ChatThreadList } from './ChatThreadList';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => false }));
jest.mock('../../context/ActiveEventContext', () => ({
  useMembership: () => ({
    id: 'rider',
    role: 'rider',
    event: { timezone: 'Europe/Zagreb' },
  }),
}));
jest.mock('../../context/SessionContext', () => ({
  useUserServices: () => ({}),
}));
jest.mock('../../hooks/messages/useMessages');
jest.mock('../../hooks/connection/useQueue');
jest.mock('../../hooks/messages/useUnreadCounts');

const RIDE = buildRide();
const QUEUED_MESSAGE: QueueItem = {
  clientId: 'queued',
  occurredAt: RIDE.createdAt,
  operation: { type: 'message', body: 'Hello', quickReply: null, ride: RIDE },
  serverErrorCount: 0,
  refusal: null,
};

function mockChat(sequences: number[], queueItems: QueueItem[] = []) {
  jest
    .mocked(useChatThread)
    .mockReturnValue({ data: buildThread(...sequences) } as ReturnType<
      typeof useChatThread
    >);
  jest.mocked(useQueueItems).mockReturnValue(queueItems);
}

function renderThread() {
  mockChat([1]);
  const { rerender } = renderWithProviders(<ChatThreadList ride={RIDE} />);
  const scrollToOffset = jest
    .spyOn(FlatList.prototype, 'scrollToOffset')
    .mockClear();
  return { rerender, scrollToOffset };
}

beforeEach(() => jest.useFakeTimers());

test('a received message does not scroll the thread', () => {
  const { rerender, scrollToOffset } = renderThread();

  mockChat([1, 2]);
  rerender(<ChatThreadList ride={RIDE} />);

  expect(scrollToOffset).not.toHaveBeenCalled();
});

test('sending a message scrolls to it', () => {
  const { rerender, scrollToOffset } = renderThread();

  mockChat([1], [QUEUED_MESSAGE]);
  rerender(<ChatThreadList ride={RIDE} />);

  expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0 });
});
