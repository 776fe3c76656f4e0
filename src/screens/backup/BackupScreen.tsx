import React, { type ReactElement } from 'react';
import { Button } from '../../components/ui/Button';
import { Section } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useProAccess } from '../../utils/store/billing/proAccess';
import { useCanUndoRestore } from '../../utils/store/backup/restore';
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
