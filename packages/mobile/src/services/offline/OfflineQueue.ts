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
  private isStopped = false;
  private failureCount = 0;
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
    await this.saveItems([...this.items$.value, item]);
    void this.sendPendingItems();
  }

  /** Dismisses a refused item, or discards one that blocks the queue. */
  async removeItem(clientId: string): Promise<void> {
    await this.saveItems(
      this.items$.value.filter(item => item.clientId !== clientId),
    );
    void this.sendPendingItems();
  }

  async retryItem(clientId: string): Promise<void> {
    await this.updateItem(clientId, { refusal: null });
    void this.sendPendingItems();
  }

  /** Sends until the queue is empty or an item must be retried; later items wait behind that one. */
  async sendPendingItems(): Promise<void> {
    const item = this.items$.value.find(isPendingItem);
    if (item === undefined || this.isSending || this.isStopped) {
      return;
    }
    clearTimeout(this.retryTimer);
    this.isSending = true;
    const isSettled = await this.attemptItem(item).finally(() => {
      this.isSending = false;
    });
    this.failureCount = isSettled ? 0 : this.failureCount + 1;
    if (isSettled) {
      await this.sendPendingItems();
    } else {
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
      await this.removeItem(item.clientId);
      return true;
    } catch (error) {
      if (isDefinitiveRefusal(error)) {
        await this.updateItem(item.clientId, { refusal: error.body });
        return true;
      }
      if (hasErrorCode(error, 'internal_error')) {
        await this.updateItem(item.clientId, {
          serverErrorCount: item.serverErrorCount + 1,
        });
      }
      return false;
    }
  }

  private updateItem(
    clientId: string,
    changes: Partial<QueueItem>,
  ): Promise<void> {
    return this.saveItems(
      this.items$.value.map(item =>
        item.clientId === clientId ? { ...item, ...changes } : item,
      ),
    );
  }

  private async saveItems(items: QueueItem[]): Promise<void> {
    this.items$.next(items);
    if (!this.isStopped) {
      await writeJson(this.storageKey, items);
    }
  }
}
