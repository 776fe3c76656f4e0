import { useState, type ComponentProps } from 'react';
import { useConfirm } from '../../components/ui/Confirm';
import type { Notice } from '../../components/ui/Notice';
import type { ReadableFile } from '../../types/file';
import { plural } from '../../utils/base/text';
import { pickFile } from '../../utils/device/pickFile';
import type { Progress } from '../../utils/storage/backup/format';
import { readBackup } from '../../utils/storage/backup/readBackup';
import type { LeftOut } from '../../utils/storage/backup/writeBackup';
import { createBackup } from '../../utils/store/backup/create';
import { previewRestore, previewUndo } from '../../utils/store/backup/preview';
import { addPhotos, restoreBackup, undoRestore } from '../../utils/store/backup/restore';
import { useAppDispatch } from '../../utils/store/hooks';
import { useFormat } from '../../utils/store/records/profile';
import { undoWords } from './backupWords';
import type { RestoreChoice, RestoreQuestion } from './RestoreSheet';

type Status = Pick<ComponentProps<typeof Notice>, 'tone' | 'text'> & { leftOut?: LeftOut };
/** How a task ended, or nothing if the user backed out. */
type Outcome = Promise<Status | undefined>;

interface BackupTasks {
  /** What is being done, or how it ended. */
  status?: Status;
  busy: boolean;
  question?: RestoreQuestion;
  create(): void;
  restore(): void;
  undo(): void;
}

const failed = ({ message }: Error): Status => ({
  tone: 'danger',
  text: `${message} Your records weren’t changed.`,
});

export function useBackupTasks(): BackupTasks {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const format = useFormat();
  const [status, setStatus] = useState<Status>();
  const [busy, setBusy] = useState(false);
  const [question, setQuestion] = useState<RestoreQuestion>();

  const say = (text: string): void => setStatus({ tone: 'water', text });
  const count =
    (verb: string): Progress =>
    (step, steps) =>
      say(`${verb} photo ${format.number(step)} of ${format.number(steps)}…`);

  const run = (firstWords: string, task: () => Outcome) => async (): Promise<void> => {
    setBusy(true);
    say(firstWords);
    setStatus(await task().catch(failed));
    setBusy(false);
  };

  const create = async (): Outcome => {
    const shared = await dispatch(createBackup(count('Adding')));
    return shared
      ? {
          tone: 'good',
          text: `${shared.name} is ready. Keep a copy off this device.`,
          leftOut: shared.leftOut,
        }
      : {
          tone: 'caution',
          text: 'The backup wasn’t saved. Create it again, and choose where to keep it.',
        };
  };

  const restoreFrom = async (file: ReadableFile): Outcome => {
    say('Checking the file…');
    const backup = await readBackup(file, count('Checking'));
    const preview = await dispatch(previewRestore(backup));
    setStatus(undefined);
    const choice = await new Promise<RestoreChoice>(onChoose => setQuestion({ preview, onChoose }));
    setQuestion(undefined);
    switch (choice) {
      case 'everything':
        say('Restoring…');
        await dispatch(restoreBackup(backup, count('Saving')));
        return { tone: 'good', text: 'Restored.' };
      case 'missingPhotos':
        await dispatch(addPhotos(preview.missingPhotos, count('Saving')));
        return { tone: 'good', text: `Added ${plural(preview.missingPhotos.size, 'photo')}.` };
      case 'nothing':
        return undefined;
    }
  };

  const restore = async (): Outcome => {
    const file = await pickFile();
    return file ? restoreFrom(file).finally(file.close) : undefined;
  };

  const undo = async (): Outcome => {
    const text = undoWords(await dispatch(previewUndo()), format);
    setStatus(undefined);
    if (
      !(await confirm({ title: 'Undo the restore?', text, confirm: 'Undo it', destructive: true }))
    ) {
      return undefined;
    }
    say('Putting your records back…');
    await dispatch(undoRestore());
    return { tone: 'good', text: 'The restore is undone.' };
  };

  return {
    status,
    busy,
    question,
    create: run('Writing the file…', create),
    restore: run('Opening the file…', restore),
    undo: run('Checking what would change…', undo),
  };
}
