import { usePreventRemove } from '@react-navigation/native';
import React, { type ReactElement } from 'react';
import { Button } from '../../components/ui/Button';
import { Section } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useToast } from '../../components/ui/Toast';
import { useCanUndoRestore } from '../../utils/store/backup/selectors';
import { useProAccess } from '../../utils/store/billing/proAccess';
import { useRecords } from '../../utils/store/records/selectors';
import { leftOutWords } from './backupWords';
import { RestoreSheet } from './RestoreSheet';
import { useBackupTasks } from './useBackupTasks';

export function BackupScreen(): ReactElement {
  const { status, busy, question, create, restore, undo } = useBackupTasks();
  const canRestore = useProAccess() === 'full';
  const canUndo = useCanUndoRestore();
  const trees = useRecords('tree');
  const toast = useToast();
  // Leaving would hide how it ended, and would let a second one start on the same files.
  usePreventRemove(busy, () => toast('Please wait for this to finish.'));
  return (
    <Screen title="Backup" footer={status && <Notice tone={status.tone} text={status.text} />}>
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
          onPress={create}
        />
        {status?.leftOut &&
          leftOutWords(status.leftOut, trees).map(text => (
            <Notice key={text} tone="caution" text={text} />
          ))}
      </Section>
      <Section title="Restore">
        <Text>
          The file is checked first, and you see what it holds before anything is replaced. You can
          also bring in just the photos that this device is missing.
        </Text>
        <Button
          icon="folder-open"
          label="Restore from a file"
          disabled={busy || !canRestore}
          onPress={restore}
        />
        {canUndo && (
          <Button
            kind="plain"
            icon="undo"
            label="Undo restore"
            disabled={busy || !canRestore}
            onPress={undo}
          />
        )}
      </Section>
      {question && <RestoreSheet {...question} />}
    </Screen>
  );
}
