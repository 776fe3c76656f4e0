import { pullReplySchema, pushReplySchema } from '../../../types/sync';
import { bearer, callApi } from '../client';
import type { DeviceRecords } from '../../storage/DeviceRecords';
import { syncOnce, type Remote } from './syncOnce';

export type SyncStatus = { kind: 'syncing' | 'synced' } | { kind: 'failed'; message: string };

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * 60_000;

/** Bound to the token, so that a queue can only ever be sent as its own account. */
function remoteFor(token: string): Remote {
  const headers = bearer(token);
  return {
    pull: (since, head) =>
      callApi({ url: '/sync', params: { since, head }, headers }, pullReplySchema),
    push: writes =>
      callApi({ url: '/records', method: 'PUT', data: { writes }, headers }, pushReplySchema),
  };
}

/** Runs one sync at a time, and tries again after a failure, ever more slowly. */
export class Syncer {
  private readonly remote: Remote;
  private last: Promise<void> = Promise.resolve();
  private waiting: Promise<void> | null = null;
  private retry: ReturnType<typeof setTimeout> | undefined;
  private retryMs = FIRST_RETRY_MS;
  private stopped = false;

  constructor(
    private readonly deviceRecords: DeviceRecords,
    token: string,
    private readonly report: (status: SyncStatus) => void,
  ) {
    this.remote = remoteFor(token);
  }

  /** Resolves, and never rejects, once a sync that began after this call is over. */
  run(): Promise<void> {
    this.waiting ??= this.last = this.last.then(() => {
      this.waiting = null;
      return this.stopped ? undefined : this.attempt();
    });
    return this.waiting;
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.retry);
  }

  private async attempt(): Promise<void> {
    clearTimeout(this.retry);
    this.report({ kind: 'syncing' });
    const failure = await syncOnce(this.deviceRecords, this.remote).catch((error: Error) => error);
    if (this.stopped) {
      return;
    }
    this.report(failure ? { kind: 'failed', message: failure.message } : { kind: 'synced' });
    if (failure) {
      // The jitter keeps devices from returning all at once after an outage.
      this.retry = setTimeout(() => this.run(), this.retryMs * (0.5 + Math.random() / 2));
    }
    this.retryMs = failure ? Math.min(this.retryMs * 2, LONGEST_RETRY_MS) : FIRST_RETRY_MS;
  }
}
