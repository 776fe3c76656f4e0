import React, { useState, type ReactElement } from 'react';
import { Button } from '../../components/ui/Button';
import { Columns } from '../../components/ui/Layout';
import { useAttempt } from '../../components/ui/Toast';
import type { Taken } from '../../types/photo';
import { choosePhoto } from '../../utils/device/choosePhoto';
import { useCamera } from '../../utils/device/useCamera';
import { useProAccess } from '../../utils/store/billing/proAccess';

interface Props {
  onPhoto(jpeg: string): Promise<void>;
  onDenied(): void;
}

export function PhotoButtons({ onPhoto, onDenied }: Props): ReactElement {
  const attempt = useAttempt();
  const camera = useCamera();
  const [busy, setBusy] = useState<'camera' | 'library'>();
  const disabled = useProAccess() !== 'full' || busy !== undefined;
  const from = (source: 'camera' | 'library', take: () => Promise<Taken>) => (): Promise<boolean> =>
    attempt(async () => {
      const taken = await take();
      if (taken.kind === 'photo') {
        setBusy(source);
        await onPhoto(taken.jpeg).finally(() => setBusy(undefined));
      } else if (taken.kind === 'denied') {
        onDenied();
      }
    });
  return (
    <>
      <Columns minWidth={172}>
        <Button
          icon="camera"
          label="Take a photo"
          disabled={disabled}
          busy={busy === 'camera'}
          onPress={from('camera', camera.take)}
        />
        <Button
          icon="image"
          label="Choose a photo"
          disabled={disabled}
          busy={busy === 'library'}
          onPress={from('library', choosePhoto)}
        />
      </Columns>
      {camera.viewfinder}
    </>
  );
}
