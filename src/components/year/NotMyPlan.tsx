import React, { type ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../utils/store/hooks';
import { persistedYear, saveShownYear } from '../../utils/store/year/myYear';
import { Button } from '../ui/Button';
import { useConfirm } from '../ui/Confirm';
import { Notice } from '../ui/Notice';
import { useOpenMyYear } from './useOpenMyYear';

/** Above a year that isn't the one on Home: the ways to make it so, or to go to that one. */
export function NotMyPlan(): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const openMine = useOpenMyYear();
  const hasOwn = useAppSelector(state => persistedYear.select(state).saved !== null);
  const save = async (): Promise<void> => {
    const question = {
      title: 'Replace your plan?',
      text: 'This plan takes the place of the one on Home. Feeds that you have made still count.',
      confirm: 'Replace',
    };
    if (!hasOwn || (await confirm(question))) {
      dispatch(saveShownYear());
    }
  };
  return (
    <Notice
      tone="water"
      text={
        hasOwn
          ? 'This isn’t the plan that you have on Home.'
          : 'Save this plan to see its next feed on Home.'
      }
    >
      <Button kind="plain" label="Make this my plan" onPress={save} />
      {hasOwn && <Button kind="plain" label="Open my plan" onPress={openMine} />}
    </Notice>
  );
}
