import React, { useEffect, useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import type * as z from 'zod';
import { FormText } from '../components/form/FormFields';
import { Button } from '../components/ui/Button';
import { Stack } from '../components/ui/Layout';
import { Notice } from '../components/ui/Notice';
import { Screen } from '../components/ui/Screen';
import { PanelText } from '../components/ui/PanelText';
import { Text } from '../components/ui/Text';
import { addressSchema, signInSchema, signUpSchema } from '../types/auth';
import { fieldsOf } from '../types/records/check';
import { askForLink, readHealth, signInWithPassword } from '../utils/api/auth';
import type { ApiFailure } from '../utils/api/client';
import { useAppDispatch } from '../utils/store/hooks';
import { enter, enterAsGuest } from '../utils/store/session/account';
import { useSession } from '../utils/store/session/selectors';
import { SignInStoredAccounts } from './SignInStoredAccounts';

const SENT = {
  mail: 'Check your e-mail. The link works once, for 15 minutes.',
  console:
    'This server sends no e-mail, so the link is printed on its console. It works once, for 15 minutes.',
};

type Way = 'signin' | 'signup' | 'link';

function isServerWorking(): Promise<boolean> {
  return readHealth().then(
    () => true,
    () => false,
  );
}

export function SignInScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const session = useSession();
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const [busy, setBusy] = useState<Way>();
  const [said, setSaid] = useState<{ tone: 'good' | 'danger'; text: string }>();
  const [reachable, setReachable] = useState(true);
  useEffect(() => void isServerWorking().then(setReachable), []);

  const showFields = (fields: Record<string, string>): void =>
    Object.entries(fields).forEach(([name, message]) =>
      form.setError(name as 'email' | 'password', { message }),
    );

  async function submit<Given>(
    way: Way,
    schema: z.ZodType<Given>,
    send: (given: Given) => Promise<unknown>,
  ): Promise<void> {
    form.clearErrors();
    setSaid(undefined);
    const given = schema.safeParse(form.getValues());
    if (!given.success) {
      return showFields(fieldsOf(given.error));
    }
    setBusy(way);
    await send(given.data).catch((failure: ApiFailure) => {
      // A server that only lacks mail, or is busy, can still be reached.
      if (failure.kind === 'server') {
        void isServerWorking().then(setReachable);
      } else {
        setReachable(failure.kind !== 'unreachable');
      }
      return failure.fields
        ? showFields(failure.fields)
        : setSaid({ tone: 'danger', text: failure.message });
    });
    setBusy(undefined);
  }
  const withPassword = (way: 'signin' | 'signup'): Promise<void> =>
    submit(way, way === 'signin' ? signInSchema : signUpSchema, async given =>
      dispatch(enter(await signInWithPassword(way, given))).unwrap(),
    );
  const withLink = (): Promise<void> =>
    submit('link', addressSchema, async ({ email }) =>
      setSaid({ tone: 'good', text: SENT[(await askForLink(email)).delivery] }),
    );

  return (
    <Screen
      title="Lawn Calculator"
      panel={
        <>
          <PanelText variant="answer" tone="marking">
            The right amount, on the right day
          </PanelText>
          <Text tone="onEnamel">
            How much to put down, when to spray and water, and the record of it. Your data is never
            sold or shared.
          </Text>
        </>
      }
    >
      {session.status === 'signedOut' && session.notice && (
        <Notice tone="water" text={session.notice} />
      )}
      {!reachable && (
        <Notice tone="caution" text="The server can’t be reached. The calculator works without it.">
          <Button
            kind="plain"
            label="Open the calculator"
            onPress={() => dispatch(enterAsGuest())}
          />
        </Notice>
      )}
      <FormProvider {...form}>
        <FormText
          name="email"
          label="E-mail"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormText
          name="password"
          label="Password"
          secureTextEntry
          autoComplete="current-password"
          autoCapitalize="none"
          onSubmitEditing={() => withPassword('signin')}
        />
      </FormProvider>
      {said && <Notice {...said} />}
      <Stack>
        <Button
          kind="main"
          label="Sign in"
          busy={busy === 'signin'}
          onPress={() => withPassword('signin')}
        />
        <Button
          label="Create an account"
          busy={busy === 'signup'}
          onPress={() => withPassword('signup')}
        />
        <Button
          kind="plain"
          icon="link-variant"
          label="Send me a magic link"
          busy={busy === 'link'}
          onPress={withLink}
        />
        <Text variant="small" tone="muted">
          A link needs no password. If you have forgotten yours, use a link and then set a new one
          in Settings.
        </Text>
      </Stack>
      <SignInStoredAccounts />
    </Screen>
  );
}
