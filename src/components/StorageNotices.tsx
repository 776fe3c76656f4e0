import React, { type ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../utils/store/hooks';
import { selectUnreadable } from '../utils/store/persisted';
import { Button } from './ui/Button';
import { Notice } from './ui/Notice';

/** Says that a persisted value couldn't be saved or read, for as long as that is so. */
export function StorageNotices(): ReactElement {
  const dispatch = useAppDispatch();
  const failure = useAppSelector(state => state.persisted.failure);
  const unreadable = useAppSelector(selectUnreadable);
  return (
    <>
      {failure !== undefined && (
        <Notice tone="danger" text={`What you typed could not be saved. ${failure}`} />
      )}
      {unreadable && (
        <Notice
          tone="caution"
          text={`Your saved ${unreadable.label} can’t be read, so you’ll need to enter it again. The old copy stays on this device until you type over it. Your records are safe.`}
        >
          <Button
            kind="plain"
            label="Discard the old copy"
            onPress={() => dispatch(unreadable.discard())}
          />
        </Notice>
      )}
    </>
  );
}
