import { useState } from 'react';
import { useStore } from 'react-redux';
import { oncePainted } from '../../components/afterPaint';
import { useConfirm } from '../../components/ui/Confirm';
import { deviceDay } from '../../utils/base/dates';
import { pickFile } from '../../utils/device/pickFile';
import { shareFile } from '../../utils/device/shareFile';
import {
  assertBackupSize,
  backupText,
  fitsInBackup,
  MAX_BACKUP_MB,
  readBackup,
} from '../../utils/storage/backup/backupFile';
import { gatherBackup, restoreBackup, selectEveryRecord } from '../../utils/store/backup/backup';
import { undoRestore } from '../../utils/store/backup/restore';
import type { AppStore } from '../../utils/store/store';
import { comparison } from './comparison';

type Status = { tone: 'water' | 'good' | 'danger'; text: string };
/** Resolves to what to say, or to nothing if the user backed out. */
type Action = () => Promise<string | undefined>;

interface BackupJobs {
  /** What is being done, or how it ended. */
  status?: Status;
  busy: boolean;
  create(): void;
  restore(): void;
  undo(): void;
}

export function useBackupJobs(): BackupJobs {
  const store = useStore() as AppStore;
  const confirm = useConfirm();
  const [status, setStatus] = useState<Status>();
  const [busy, setBusy] = useState(false);
  const progress = (text: string): void => setStatus({ tone: 'water', text });
  /** Lets the words be drawn before long work blocks the thread. */
  const announce = (text: string): Promise<void> => {
    progress(text);
    return new Promise(oncePainted);
  };

  const run = (job: Action) => async (): Promise<void> => {
    setBusy(true);
    try {
      const text = await job();
      setStatus(text === undefined ? undefined : { tone: 'good', text });
    } catch (error) {
      setStatus({ tone: 'danger', text: `${(error as Error).message} Nothing was changed.` });
    }
    setBusy(false);
  };

  const create: Action = async () => {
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

  const restore: Action = async () => {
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

  const undo: Action = async () => {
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

  return { status, busy, create: run(create), restore: run(restore), undo: run(undo) };
}
