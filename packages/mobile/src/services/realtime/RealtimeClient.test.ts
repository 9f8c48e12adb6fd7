import { EventEmitter } from 'node:events';
import type { Subscription } from 'rxjs';
import { io, type Socket } from 'socket.io-client';
import { MINUTE_MS, SECOND_MS } from '../../helpers/durations';
import type { ApiClient } from '../api/client';
import { createClientAction } from '../api/clientAction';
import { ApiError, NetworkError } from '../api/errors';
import { hasNetwork$ } from '../deviceState';
import { RealtimeClient } from './RealtimeClient';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

class FakeSocket extends EventEmitter {
  connected = true;
  disconnect = jest.fn();
  emitWithAck = jest.fn();
  timeout = () => this;
  onAny = (listener: () => void) => this.on('any', listener);
}

const SERVER_TIME = '2027-07-13T12:00:00.000Z';

let client: RealtimeClient;
let socket: FakeSocket;
let subscription: Subscription;
let requestToken: jest.Mock;

function listUsedTokens() {
  return jest
    .mocked(io)
    .mock.calls.map(([, options]) => options?.query?.token as string);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: 0 });
  // Each jittered delay takes its maximum.
  jest.spyOn(Math, 'random').mockReturnValue(1);
  jest
    .mocked(io)
    .mockReset()
    .mockImplementation(() => {
      socket = new FakeSocket();
      return socket as unknown as Socket;
    });
  let tokenCount = 0;
  requestToken = jest.fn(() =>
    Promise.resolve({
      token: `token-${++tokenCount}`,
      isServerBusy: false,
      serverTime: SERVER_TIME,
    }),
  );
  hasNetwork$.next(true);
  client = new RealtimeClient('http://api.test', {
    post: requestToken,
  } as unknown as ApiClient);
  subscription = client.connect();
  await jest.advanceTimersByTimeAsync(0);
  socket.emit('connect');
});

afterEach(() => {
  subscription.unsubscribe();
  jest.restoreAllMocks();
});

test("a connection makes taps carry the server's time", () => {
  expect(createClientAction().occurredAt).toBe(SERVER_TIME);
});

test('reconnects with a new token', async () => {
  socket.emit('disconnect', 'transport close');

  await jest.advanceTimersByTimeAsync(SECOND_MS);

  expect(listUsedTokens()).toEqual(['token-1', 'token-2']);
});

test('doubles the delay after each failure, up to 20 s', async () => {
  const attemptSeconds: number[] = [];
  requestToken.mockImplementation(() => {
    attemptSeconds.push(Date.now() / SECOND_MS);
    return Promise.reject(new NetworkError());
  });
  socket.emit('disconnect', 'transport close');

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(attemptSeconds).toEqual([1, 3, 7, 15, 31, 51]);
});

test('is unreachable from the second consecutive failure until a connection succeeds', async () => {
  const statuses: string[] = [];
  client.status$.subscribe(status => statuses.push(status));

  for (const eventName of [
    'disconnect',
    'connect_error',
    'connect',
    'disconnect',
  ]) {
    socket.emit(eventName);
    await jest.advanceTimersByTimeAsync(2 * SECOND_MS);
  }

  expect(statuses).toEqual([
    'connected',
    'connecting',
    'unreachable',
    'connected',
    'connecting',
  ]);
});

test('spreads reconnection over 30 s after a server shutdown', async () => {
  socket.emit('disconnect', 'io server disconnect');

  await jest.advanceTimersToNextTimerAsync();

  expect(Date.now()).toBe(30 * SECOND_MS);
  expect(requestToken).toHaveBeenCalledTimes(2);
});

test('reconnects at the time that a busy server names', async () => {
  requestToken.mockRejectedValueOnce(
    new ApiError(503, {
      code: 'server_busy',
      message: '',
      details: { retryAfterMs: 25 * SECOND_MS },
    }),
  );
  socket.emit('disconnect', 'transport close');
  await jest.advanceTimersByTimeAsync(SECOND_MS);

  await jest.advanceTimersToNextTimerAsync();

  expect(Date.now()).toBe(26 * SECOND_MS);
  expect(listUsedTokens()).toEqual(['token-1', 'token-2']);
});

test('each connection reports whether the server was busy', async () => {
  const connections: unknown[] = [];
  client
    .observeConnections()
    .subscribe(connection => connections.push(connection));
  requestToken.mockResolvedValue({
    token: 'token',
    isServerBusy: true,
    serverTime: SERVER_TIME,
  });

  socket.emit('disconnect', 'transport close');
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  socket.emit('connect');

  expect(connections).toEqual([
    { isServerBusy: false },
    { isServerBusy: true },
  ]);
});

test('replaces the socket at once when a lost network returns', async () => {
  hasNetwork$.next(false);

  hasNetwork$.next(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(listUsedTokens()).toEqual(['token-1', 'token-2']);
});

test('an observer gets its event from the next socket', async () => {
  const onEvent = jest.fn();
  client.observeEvent('ride.updated').subscribe(onEvent);
  socket.emit('disconnect', 'transport close');
  await jest.advanceTimersByTimeAsync(SECOND_MS);

  socket.emit('any', 'duty.updated', 'duty');
  socket.emit('any', 'ride.updated', 'ride');

  expect(onEvent.mock.calls).toEqual([['ride']]);
});

test('unsubscribing closes the socket without a reconnection', async () => {
  subscription.unsubscribe();
  socket.emit('disconnect', 'io client disconnect');

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(socket.disconnect).toHaveBeenCalled();
  expect(listUsedTokens()).toEqual(['token-1']);
});

test('a refused event rejects with the same error as HTTP', async () => {
  socket.emitWithAck.mockResolvedValue({
    status: 404,
    body: { code: 'not_found', details: {} },
  });

  const result = client.sendEvent('ride.subscribe', { rideId: 'ride' });

  await expect(result).rejects.toMatchObject({
    status: 404,
    code: 'not_found',
  });
});

test('a missing acknowledgement is a network error and closes the socket', async () => {
  socket.emitWithAck.mockRejectedValue(new Error('operation has timed out'));

  const result = client.sendEvent('ride.subscribe', { rideId: 'ride' });

  await expect(result).rejects.toThrow(NetworkError);
  expect(socket.disconnect).toHaveBeenCalled();
});
