// The socket as rxjs streams. rxjs, not Socket.IO, owns reconnection, since each attempt needs a new token.
import {
  BehaviorSubject,
  defer,
  distinctUntilChanged,
  filter,
  map,
  Observable,
  race,
  retry,
  skip,
  Subject,
  switchMap,
  tap,
  timer,
  type Subscription,
} from 'rxjs';
import { io, type Socket } from 'socket.io-client';
import { getBackoffDelay } from '../../helpers/backoff';
import { SECOND_MS } from '../../helpers/durations';
import type { ApiClient } from '../api/client';
import { ApiError, hasErrorCode, NetworkError } from '../api/errors';
import type {
  ClientEventPayloads,
  ClientEventResults,
  ErrorBody,
  ServerEvents,
} from '../api/types';
import { hasNetwork$, retrySignal$ } from '../deviceState';
import { syncServerClock } from '../serverClock';

/** `unreachable` means that several attempts in a row have failed. */
type ConnectionStatus = 'connecting' | 'connected' | 'unreachable';

interface Acknowledgement {
  status: number;
  body: unknown;
}

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10 * SECOND_MS;
// A server that shuts down disconnects every phone at once; they return spread over this time.
const SHUTDOWN_SPREAD_MS = 30 * SECOND_MS;
const UNREACHABLE_FAILURE_COUNT = 2;

const networkLoss$ = hasNetwork$.pipe(
  distinctUntilChanged(),
  skip(1),
  filter(hasNetwork => !hasNetwork),
);

class ServerDisconnectError extends Error {}

export class RealtimeClient {
  readonly status$ = new BehaviorSubject<ConnectionStatus>('connecting');
  private readonly events$ = new Subject<{ name: string; payload: unknown }>();
  private socket: Socket | null = null;
  private isServerBusy = false;

  constructor(
    private readonly apiUrl: string,
    private readonly api: ApiClient,
  ) {}

  /** Keeps the socket open until the subscription ends. */
  connect(): Subscription {
    return defer(() => this.api.post('/auth/socket-token', {}))
      .pipe(
        tap(({ isServerBusy, serverTime }) => {
          this.isServerBusy = isServerBusy;
          syncServerClock(serverTime);
        }),
        switchMap(({ token }) => this.openSocket(token)),
        retry({
          resetOnSuccess: true,
          delay: (error, failureCount) =>
            this.waitBeforeReconnect(error, failureCount),
        }),
      )
      .subscribe(() => {
        this.status$.next('connected');
        this.isServerBusy = false;
      });
  }

  observeEvent<Name extends keyof ServerEvents>(
    name: Name,
  ): Observable<ServerEvents[Name]> {
    return this.events$.pipe(
      filter(event => event.name === name),
      map(event => event.payload as ServerEvents[Name]),
    );
  }

  /** Emits now if the socket is connected, and after each reconnection. */
  observeConnections(): Observable<{ isServerBusy: boolean }> {
    return this.status$.pipe(
      filter(status => status === 'connected'),
      map(() => ({ isServerBusy: this.isServerBusy })),
    );
  }

  /** Resolves with the acknowledged result, and rejects with the same errors as an HTTP request. */
  async sendEvent<Name extends keyof ClientEventPayloads>(
    name: Name,
    payload: ClientEventPayloads[Name],
  ): Promise<ClientEventResults[Name]> {
    const { status, body } = await this.emitWithAcknowledgement(name, payload);
    if (status >= 400) {
      throw new ApiError(status, body as ErrorBody);
    }
    return body as ClientEventResults[Name];
  }

  private async emitWithAcknowledgement(
    name: string,
    payload: object,
  ): Promise<Acknowledgement> {
    const { socket } = this;
    if (!socket?.connected) {
      throw new NetworkError(`The socket is not connected for ${name}.`);
    }
    try {
      return (await socket
        .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
        .emitWithAck(name, payload)) as Acknowledgement;
    } catch {
      // A socket can look open long after the network changed; closing it starts a reconnection.
      socket.disconnect();
      throw new NetworkError(`The server did not acknowledge ${name}.`);
    }
  }

  /** Emits once connected, and fails when the connection ends. */
  private openSocket(token: string): Observable<void> {
    return new Observable(subscriber => {
      const socket = io(this.apiUrl, {
        path: '/ws',
        query: { token },
        transports: ['websocket'],
        reconnection: false,
        forceNew: true,
      });
      socket.on('connect', () => subscriber.next());
      socket.on('connect_error', error => subscriber.error(error));
      socket.on('disconnect', reason =>
        subscriber.error(
          reason === 'io server disconnect'
            ? new ServerDisconnectError(reason)
            : new NetworkError(reason),
        ),
      );
      socket.onAny((name: string, payload: unknown) =>
        this.events$.next({ name, payload }),
      );
      this.socket = socket;
      // Without a network, the socket would look open until its heartbeat times out.
      subscriber.add(
        networkLoss$.subscribe(() =>
          subscriber.error(new NetworkError('The device lost its network.')),
        ),
      );
      return () => socket.disconnect();
    });
  }

  private waitBeforeReconnect(
    error: unknown,
    failureCount: number,
  ): Observable<unknown> {
    this.status$.next(
      failureCount >= UNREACHABLE_FAILURE_COUNT ? 'unreachable' : 'connecting',
    );
    return race(timer(getReconnectDelay(error, failureCount)), retrySignal$);
  }
}

function getReconnectDelay(error: unknown, failureCount: number): number {
  if (hasErrorCode(error, 'server_busy')) {
    return error.details.retryAfterMs;
  }
  return error instanceof ServerDisconnectError
    ? Math.random() * SHUTDOWN_SPREAD_MS
    : getBackoffDelay(failureCount);
}
