import React, { type ReactElement } from 'react';
import { IconButton } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { useAttempt } from '../../components/ui/Toast';
import { plural } from '../../utils/base/text';
import { useAppDispatch, useAppSelector } from '../../utils/store/hooks';
import { selectRefusal, selectUnsentCount, syncNow } from '../../utils/store/session/selectors';

export function SyncRow(): ReactElement {
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const sync = useAppSelector(state => state.session.sync);
  const unsent = useAppSelector(selectUnsentCount);
  const refusal = useAppSelector(selectRefusal);
  const waiting = unsent > 0 && `${plural(unsent, 'change')} waiting.`;
  const state =
    sync.kind === 'failed'
      ? sync.message
      : sync.kind === 'syncing'
        ? 'Syncing…'
        : !waiting && 'Everything is synced.';
  return (
    <ListRow
      title="Sync"
      detail={[waiting, state, refusal && `The server refused a record. ${refusal}`]
        .filter(Boolean)
        .join(' ')}
      icon={sync.kind === 'failed' || refusal ? 'cloud-alert' : 'cloud-check'}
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
