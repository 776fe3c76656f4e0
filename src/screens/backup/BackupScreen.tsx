import React, { useState, type ReactElement } from 'react';
import { useStore } from 'react-redux';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/Confirm';
import { Section } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { deviceDay } from '../../utils/dates';
import { pickFile } from '../../utils/device/pickFile';
import { shareFile } from '../../utils/device/shareFile';
import {
  assertBackupSize,
  backupText,
  fitsInBackup,
  MAX_BACKUP_MB,
  readBackup,
} from '../../utils/services/backupFile';
import { gatherBackup, restoreBackup, selectEveryRecord } from '../../utils/store/backup';
import { useProAccess } from '../../utils/store/pro';
import { undoRestore, useCanUndoRestore } from '../../utils/store/restore';
import type { AppStore } from '../../utils/store/store';
import { comparison } from './comparison';

type Status = { tone: 'water' | 'good' | 'danger'; text: string };
/** Resolves to what to say, or to nothing if the user backed out. */
type Job = () => Promise<string | undefined>;

export function BackupScreen(): ReactElement {
  const store = useStore() as AppStore;
  const confirm = useConfirm();
  const canRestore = useProAccess() === 'full';
  const canUndo = useCanUndoRestore();
  const [status, setStatus] = useState<Status>();
  const [busy, setBusy] = useState(false);
  const progress = (text: string): void => setStatus({ tone: 'water', text });
  /** Lets the words be drawn before long work blocks the thread. */
  const announce = (text: string): Promise<void> => {
    progress(text);
    return new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve)));
  };

  const run = (job: Job) => async (): Promise<void> => {
    setBusy(true);
    try {
      const text = await job();
      setStatus(text === undefined ? undefined : { tone: 'good', text });
    } catch (error) {
      setStatus({ tone: 'danger', text: `${(error as Error).message} Nothing was changed.` });
    }
    setBusy(false);
  };

  const create: Job = async () => {
    const backup = await store.dispatch(gatherBackup(progress));
    await announce('Writing the file…');
    let text = backupText(backup);
    if (!fitsInBackup(text)) {
      text = backupText({ ...backup, photos: {} });
      if (!fitsInBackup(text)) {
        throw new Error(
          `The records alone are more than the ${MAX_BACKUP_MB} MB that a backup can hold.`,
        );
      }
      const question = {
        title: 'Back up without photos?',
        text: `With its photos, the file would pass ${MAX_BACKUP_MB} MB and couldn’t be restored.`,
        confirm: 'Records only',
      };
      if (!(await confirm(question))) {
        return undefined;
      }
    }
    const name = `lawn-backup-${deviceDay(Date.now())}.json`;
    await shareFile(name, 'application/json', text);
    return `${name} is ready. Keep a copy off this device.`;
  };

  const restore: Job = async () => {
    const file = await pickFile();
    if (!file) {
      return undefined;
    }
    assertBackupSize(file.bytes);
    await announce('Checking the file…');
    const backup = readBackup(await file.text());
    const text = comparison(backup, selectEveryRecord(store.getState()));
    if (
      !(await confirm({
        title: 'Replace your records?',
        text,
        confirm: 'Restore',
        destructive: true,
      }))
    ) {
      return undefined;
    }
    await store.dispatch(restoreBackup(backup, progress));
    return 'Restored.';
  };

  const undo: Job = async () => {
    const text =
      'Your records go back to how they were before the restore, on all your devices. Changes made since are lost.';
    if (
      !(await confirm({ title: 'Undo the restore?', text, confirm: 'Undo it', destructive: true }))
    ) {
      return undefined;
    }
    await announce('Replacing the records…');
    await store.dispatch(undoRestore());
    return 'The restore is undone.';
  };

  return (
    <Screen title="Backup" footer={status && <Notice {...status} />}>
      <Section title="Back up">
        <Text>
          One file with every record, and every tree photo on this device. Photos don’t sync, so
          this is their only other copy.
        </Text>
        <Button
          kind="main"
          icon="share-variant"
          label="Create a backup"
          disabled={busy}
          onPress={run(create)}
        />
      </Section>
      <Section title="Restore">
        <Text>
          The file is checked first, and you see what it holds before anything is replaced.
        </Text>
        <Button
          icon="folder-open"
          label="Restore from a file"
          disabled={busy || !canRestore}
          onPress={run(restore)}
        />
        {canUndo && (
          <Button
            kind="plain"
            icon="undo"
            label="Undo restore"
            disabled={busy || !canRestore}
            onPress={run(undo)}
          />
        )}
      </Section>
    </Screen>
  );
}
