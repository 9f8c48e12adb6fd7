// Owns the device's only position watch, and reports each position to the events that track the account.
import {
  BehaviorSubject,
  finalize,
  Subject,
  switchMap,
  type Subscription,
} from 'rxjs';
import type { DevicePosition, Geolocation } from '../../adapters/dependencies';
import { SECOND_MS } from '../../helpers/durations';
import { i18next } from '../../i18n';
import { getEventKey } from '../api/queryKeys';
import type { Membership, Position } from '../api/types';
import { getServerTime, syncServerClock } from '../serverClock';
import { observeTrackedEventIds, type TrackingServices } from './trackedEvents';

/** `waiting` lasts from the start of the watch until its first position or error. */
export type LocationStatus =
  'off' | 'waiting' | 'sharing' | 'denied' | 'unavailable';

// Shorter than the interval between positions, so that requests do not accumulate.
const PING_TIMEOUT_MS = 8 * SECOND_MS;

export function convertDevicePosition({
  lat,
  lng,
  timestamp,
}: DevicePosition): Position {
  // Android can date a fix by satellite time, which is ahead of a slow device clock.
  const deviceTime = Math.min(timestamp, Date.now());
  return { lat, lng, at: new Date(getServerTime(deviceTime)).toISOString() };
}

export class LocationTracker {
  readonly status$ = new BehaviorSubject<LocationStatus>('off');
  readonly position$ = new BehaviorSubject<DevicePosition | null>(null);
  private readonly memberships$ = new Subject<Membership[]>();
  private trackedEventIds: string[] = [];
  private clearWatch: (() => void) | null = null;

  constructor(
    private readonly services: TrackingServices,
    private readonly geolocation: Geolocation,
  ) {}

  /** Starts and stops the watch as server state requires, until the subscription ends. */
  followServerState(): Subscription {
    return this.memberships$
      .pipe(
        switchMap(memberships =>
          observeTrackedEventIds(this.services, memberships),
        ),
        finalize(() => this.setTrackedEvents([])),
      )
      .subscribe(eventIds => this.setTrackedEvents(eventIds));
  }

  setMemberships(memberships: Membership[]): void {
    this.memberships$.next(memberships);
  }

  private setTrackedEvents(eventIds: string[]): void {
    const wasTracking = this.trackedEventIds.length > 0;
    const isTracking = eventIds.length > 0;
    this.trackedEventIds = eventIds;
    if (isTracking && !wasTracking) {
      this.startWatch();
    } else if (wasTracking && !isTracking) {
      this.stopWatch();
    }
  }

  private startWatch(): void {
    this.status$.next('waiting');
    this.clearWatch = this.geolocation.watchPosition({
      notice: {
        title: i18next.t('location.notice.title'),
        body: i18next.t('location.notice.body'),
      },
      onPosition: position => this.handlePosition(position),
      onError: reason => this.status$.next(reason),
    });
  }

  private stopWatch(): void {
    this.clearWatch?.();
    this.position$.next(null);
    this.status$.next('off');
  }

  private handlePosition(position: DevicePosition): void {
    this.position$.next(position);
    this.status$.next('sharing');
    // A failed ping is not repeated: the next position replaces it.
    void Promise.allSettled(
      this.trackedEventIds.map(eventId => this.sendPing(eventId, position)),
    );
  }

  private async sendPing(
    eventId: string,
    position: DevicePosition,
  ): Promise<void> {
    const { api, queryClient } = this.services;
    const { isTracked, serverTime } = await api.post('/pings', {
      body: {
        eventId,
        accuracyM: position.accuracyM,
        ...convertDevicePosition(position),
      },
      timeout: PING_TIMEOUT_MS,
    });
    syncServerClock(serverTime);
    if (!isTracked) {
      // The socket missed the end of the duty or ride; the refetched state stops the watch.
      await queryClient.invalidateQueries({ queryKey: getEventKey(eventId) });
    }
  }
}
