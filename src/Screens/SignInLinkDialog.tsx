import React, { useState, type ReactElement } from 'react';
import { TextField } from '../components/fields/TextField';
import { Button } from '../components/ui/Button';
import { Notice } from '../components/ui/Notice';
import { Sheet } from '../components/ui/Sheet';
import { Text } from '../components/ui/Text';
import type { LinkDetails } from '../types/auth';
import { linkPathOf } from '../utils/api/auth';
import type { ApiFailure } from '../utils/api/client';
import { openInApp } from '../utils/device/appLink';

export interface UnspentLink extends LinkDetails {
  token: string;
  /** The device is signed in to another account. */
  switchesAccount: boolean;
}

interface Props {
  link: UnspentLink;
  onAccept(password?: string): Promise<void>;
  onDismiss(): void;
}

function wordsFor(link: UnspentLink): { title: string; accept: string } {
  if (link.switchesAccount) {
    return { title: 'Switch accounts?', accept: 'Switch' };
  }
  return link.needsPassword
    ? { title: 'Confirm your address', accept: 'Confirm' }
    : { title: 'App or browser?', accept: 'Continue here' };
}

/** What has to be asked before a magic link is spent. */
export function SignInLinkDialog({ link, onAccept, onDismiss }: Props): ReactElement {
  const [password, setPassword] = useState('');
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<ApiFailure>();
  const words = wordsFor(link);

  const accept = async (given?: string): Promise<void> => {
    setFailure(undefined);
    setBusy(true);
    await onAccept(given).catch(setFailure);
    setBusy(false);
  };
  const submit = (): Promise<void> => accept(link.needsPassword ? password : undefined);

  return (
    <Sheet
      title={words.title}
      onDismiss={onDismiss}
      buttons={
        <>
          <Button label="Cancel" onPress={onDismiss} />
          <Button kind="main" label={words.accept} busy={busy} onPress={submit} />
        </>
      }
    >
      <Text>This link signs in as {link.email}. It works once.</Text>
      {openInApp && (
        <Button label="Open in the app" onPress={() => openInApp?.(linkPathOf(link.token))} />
      )}
      {failure && !failure.fields?.password && <Notice tone="danger" text={failure.message} />}
      {link.needsPassword && (
        <>
          <TextField
            label="The password you signed up with"
            value={password}
            onChange={setPassword}
            error={failure?.fields?.password}
            secureTextEntry
            autoComplete="current-password"
            autoCapitalize="none"
            onSubmitEditing={submit}
          />
          <Text variant="small" tone="muted">
            If you didn’t set one, or forgot it, you can go on without it. That erases the password
            and signs out every other device. The records stay.
          </Text>
          <Button kind="plain" label="I didn’t set one" disabled={busy} onPress={() => accept()} />
        </>
      )}
    </Sheet>
  );
}
