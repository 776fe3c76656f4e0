import { pullReplySchema, pushReplySchema } from '../../../types/sync';
import { createQueue } from '../../base/queue';
import type { DeviceRecords } from '../../storage/DeviceRecords';
import { bearer, callApi } from '../client';
import { syncOnce, type Remote } from './syncOnce';

/** Bound to the token, so that unsent edits can only ever be sent as their own account. */
function remoteFor(token: string): Remote {
  const headers = bearer(token);
  return {
    pull: (since, head) =>
      callApi({ url: '/sync', params: { since, head }, headers }, pullReplySchema),
    push: writes =>
      callApi({ url: '/records', method: 'PUT', data: { writes }, headers }, pushReplySchema),
  };
}

/** Syncs run one at a time, and all the calls made during one share the next. */
export function createSync(deviceRecords: DeviceRecords, token: string): () => Promise<void> {
  const remote = remoteFor(token);
  const queue = createQueue();
  let next: Promise<void> | null = null;
  return () =>
    (next ??= queue(async () => {
      next = null;
      if (!deviceRecords.closed) {
        await syncOnce(deviceRecords, remote);
      }
    }));
}
