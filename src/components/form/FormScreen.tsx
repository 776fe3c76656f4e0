import { useNavigation, usePreventRemove } from '@react-navigation/native';
import React, { useContext, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues } from 'react-hook-form';
import { ReadOnlyFields } from '../fields/ReadOnlyFields';
import { LapsedContext } from '../ReadOnly';
import { IconButton } from '../ui/Button';
import { useConfirm } from '../ui/Confirm';
import { NotFound } from '../ui/NotFound';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { SaveButton } from './SaveButton';
import type { RecordForm } from './useRecordForm';

/** Resolves to false to stay on the screen, as when the user cancels a question. */
type Action<Given extends unknown[]> = (...given: Given) => Promise<boolean | void>;

interface Props<Values extends FieldValues, Saved> {
  title: string;
  form: RecordForm<Values, Saved>;
  onSave: Action<[saved: Saved, untouched: Saved | undefined]>;
  /** Adds a Delete button. It asks its own question. */
  onDelete?: Action<[]>;
  /** Why the server refused this record: `useRefusal`. */
  refusal?: string;
  saveLabel?: string;
  readOnly?: boolean;
  /** The record to edit isn't on this device. */
  missing?: boolean;
  pinned?: ReactNode;
  /** Where to go afterwards, if not back. */
  onDone?(deleted: boolean): void;
  children: ReactNode;
}

/** Edits one record: shows a failed save, and asks before typed text is lost. */
export function FormScreen<Values extends FieldValues, Saved>(
  props: Props<Values, Saved>,
): ReactElement {
  const { title, form, onSave, onDelete, refusal, saveLabel = 'Save', children } = props;
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [failure, setFailure] = useState<string>();
  const finished = useRef(false);
  const readOnly = useContext(LapsedContext) || props.readOnly === true;
  const { isDirty } = useFormState({ control: form.control });

  usePreventRemove(isDirty && !readOnly, async ({ data }) => {
    const discard = {
      title: 'Discard changes?',
      text: 'What you typed has not been saved.',
      confirm: 'Discard',
      cancel: 'Keep editing',
      destructive: true,
    };
    if (finished.current || (await confirm(discard))) {
      navigation.dispatch(data.action);
    }
  });

  const run = async (job: Action<[]>): Promise<void> => {
    setFailure(undefined);
    try {
      if ((await job()) !== false) {
        finished.current = true;
        (props.onDone ?? (() => navigation.goBack()))(job === onDelete);
      }
    } catch (error) {
      setFailure((error as Error).message);
    }
  };
  const save = (): Promise<void> =>
    form.handleSubmit(
      saved => run(() => onSave(saved, form.untouched())),
      () => setFailure('Not saved yet. Check the marked fields.'),
    )();

  if (props.missing) {
    return <NotFound title={title} />;
  }
  return (
    <Screen
      title={title}
      pinned={props.pinned}
      actions={
        onDelete &&
        !readOnly && (
          <IconButton
            icon="delete-outline"
            label="Delete"
            tone="onEnamel"
            onPress={() => run(onDelete)}
          />
        )
      }
      footer={
        !readOnly && (
          <>
            {failure && <Notice tone="danger" text={failure} />}
            <SaveButton label={saveLabel} save={save} />
          </>
        )
      }
    >
      {refusal && <Notice tone="danger" text={`The server refused this: ${refusal}`} />}
      <FormProvider {...form}>
        <ReadOnlyFields value={readOnly}>{children}</ReadOnlyFields>
      </FormProvider>
    </Screen>
  );
}
