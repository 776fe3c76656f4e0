import React, { type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Section } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useProAccess } from '../../utils/store/pro';
import { useCanUndoRestore } from '../../utils/store/restore';
import { useBackupJobs } from './useBackupJobs';

export function BackupScreen(): ReactElement {
  const { status, busy, create, restore, undo } = useBackupJobs();
  const canRestore = useProAccess() === 'full';
  const canUndo = useCanUndoRestore();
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
          onPress={create}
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
    </Screen>
  );
}
