// A user's taps and messages: stored first, then sent one at a time, in order.
import { BehaviorSubject } from 'rxjs';
import { getBackoffDelay } from '../../helpers/backoff';
import { createClientAction } from '../api/clientAction';
import { hasErrorCode, isDefinitiveRefusal } from '../api/errors';
import { buildUserKey, readJson, writeJson } from '../storage';
import {
  isPendingItem,
  type QueuedOperation,
  type QueueItem,
} from './queueItems';

export class OfflineQueue {
  readonly items$ = new BehaviorSubject<QueueItem[]>([]);
  private readonly storageKey: string;
  private isSending = false;
  private hasWaitingCall = false;
  private isStopped = false;
  private failureCount = 0;
  private lastWrite = Promise.resolve();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    userId: string,
    private readonly sendItem: (item: QueueItem) => Promise<void>,
  ) {
    this.storageKey = buildUserKey(userId, 'queue');
  }

  async restoreItems(): Promise<void> {
    this.items$.next((await readJson<QueueItem[]>(this.storageKey)) ?? []);
  }

  async addOperation(operation: QueuedOperation): Promise<void> {
    const item = {
      ...createClientAction(),
      operation,
      serverErrorCount: 0,
      refusal: null,
    };
    await this.saveAndSend([...this.items$.value, item]);
  }

  /** Dismisses a refused item, or discards one that blocks the queue. */
  removeItem(clientId: string): Promise<void> {
    return this.saveAndSend(omitItem(this.items$.value, clientId));
  }

  retryItem(clientId: string): Promise<void> {
    return this.saveAndSend(
      changeItem(this.items$.value, clientId, { refusal: null }),
    );
  }

  /** Sends until the queue is empty or an item must be retried; later items wait behind that one. */
  async sendPendingItems(): Promise<void> {
    this.hasWaitingCall = this.isSending;
    const item = this.items$.value.find(isPendingItem);
    if (item === undefined || this.isSending || this.isStopped) {
      return;
    }
    clearTimeout(this.retryTimer);
    this.isSending = true;
    const isSettled = await this.attemptItem(item);
    this.isSending = false;
    this.failureCount = isSettled ? 0 : this.failureCount + 1;
    // A reconnection during a request that then fails must not wait for the backoff.
    if (isSettled || this.hasWaitingCall) {
      await this.sendPendingItems();
    } else if (!this.isStopped) {
      this.retryTimer = setTimeout(
        () => void this.sendPendingItems(),
        getBackoffDelay(this.failureCount),
      );
    }
  }

  /** Stops sending and writing. Stored items remain for the user's next session. */
  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  /** Resolves to whether the server accepted or definitively refused the item. */
  private async attemptItem(item: QueueItem): Promise<boolean> {
    try {
      await this.sendItem(item);
      void this.saveItems(omitItem(this.items$.value, item.clientId));
      return true;
    } catch (error) {
      const changes = getFailureChanges(item, error);
      if (changes !== null) {
        void this.saveItems(
          changeItem(this.items$.value, item.clientId, changes),
        );
      }
      return isDefinitiveRefusal(error);
    }
  }

  /** A full disk must not keep a tap from reaching the server. */
  private saveAndSend(items: QueueItem[]): Promise<void> {
    return this.saveItems(items).finally(() => void this.sendPendingItems());
  }

  private saveItems(items: QueueItem[]): Promise<void> {
    this.items$.next(items);
    if (this.isStopped) {
      return Promise.resolve();
    }
    const writeItems = () => writeJson(this.storageKey, items);
    // Overlapping writes could finish out of order and store the older queue.
    this.lastWrite = this.lastWrite.then(writeItems, writeItems);
    return this.lastWrite;
  }
}

function getFailureChanges(
  item: QueueItem,
  error: unknown,
): Partial<QueueItem> | null {
  if (isDefinitiveRefusal(error)) {
    return { refusal: error.body };
  }
  return hasErrorCode(error, 'internal_error')
    ? { serverErrorCount: item.serverErrorCount + 1 }
    : null;
}

function omitItem(items: QueueItem[], clientId: string): QueueItem[] {
  return items.filter(item => item.clientId !== clientId);
}

function changeItem(
  items: QueueItem[],
  clientId: string,
  changes: Partial<QueueItem>,
): QueueItem[] {
  return items.map(item =>
    item.clientId === clientId ? { ...item, ...changes } : item,
  );
}
