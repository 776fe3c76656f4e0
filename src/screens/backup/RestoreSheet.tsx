import React, { type ReactElement } from 'react';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { plural } from '../../utils/base/text';
import type { RestorePreview } from '../../utils/store/backup/preview';
import { useFormat } from '../../utils/store/records/profile';
import { countLines, flawWords, restoreWords } from './backupWords';

export type RestoreChoice = 'everything' | 'missingPhotos' | 'nothing';

export interface RestoreQuestion {
  preview: RestorePreview;
  onChoose(choice: RestoreChoice): void;
}

export function RestoreSheet({ preview, onChoose }: RestoreQuestion): ReactElement {
  const format = useFormat();
  const missing = preview.missingPhotos.size;
  return (
    <Sheet
      title="Replace your records?"
      onDismiss={() => onChoose('nothing')}
      buttons={
        <>
          <Button label="Cancel" onPress={() => onChoose('nothing')} />
          <Button kind="danger" label="Restore" onPress={() => onChoose('everything')} />
        </>
      }
    >
      <Text>{restoreWords(preview)}</Text>
      {flawWords(preview).map(text => (
        <Notice key={text} tone="caution" text={text} />
      ))}
      {missing > 0 && (
        <Notice
          tone="water"
          text={`The file has ${plural(missing, 'photo')} that this device is missing. Adding only photos leaves your records as they are.`}
        >
          <Button
            kind="plain"
            label="Add missing photos only"
            onPress={() => onChoose('missingPhotos')}
          />
        </Notice>
      )}
      <Text>{countLines(preview, 'in the file', format)}</Text>
    </Sheet>
  );
}
