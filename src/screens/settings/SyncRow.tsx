import React, { type ReactElement } from 'react';
import { IconButton } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { useAttempt } from '../../components/ui/Toast';
import { formatDuration } from '../../utils/base/dates';
import { plural } from '../../utils/base/text';
import { useNow } from '../../utils/device/useNow';
import { useAppDispatch, useAppSelector } from '../../utils/store/hooks';
import { selectRefusal, selectUnsentCount, syncNow } from '../../utils/store/records/sync';

export function SyncRow(): ReactElement {
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const now = useNow();
  const { status, failure } = useAppSelector(state => state.sync);
  const syncedAt = useAppSelector(state => state.records.syncedAt);
  const unsent = useAppSelector(selectUnsentCount);
  const refusal = useAppSelector(selectRefusal);
  const sentences = [
    unsent > 0 && `${plural(unsent, 'change')} waiting.`,
    status === 'syncing' && 'Syncing…',
    status === 'failed' && failure,
    status === 'synced' && unsent === 0 && 'Everything is synced.',
    refusal && `The server refused a change. ${refusal}`,
    syncedAt !== null && `Last synced ${formatDuration(Math.max(0, now - syncedAt))} ago.`,
  ];
  return (
    <ListRow
      title="Sync"
      detail={sentences.filter(Boolean).join(' ')}
      icon={status === 'failed' || refusal ? 'cloud-alert' : 'cloud-check'}
      trailing={
        <IconButton
          icon="sync"
          label="Sync now"
          onPress={() => attempt(() => dispatch(syncNow()))}
        />
      }
    />
  );
}
