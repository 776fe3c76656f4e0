import React, { useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { SaveButton } from './SaveButton';

interface Props<Values extends FieldValues, Saved> {
  title: string;
  form: UseFormReturn<Values, unknown, Saved>;
  onSave(saved: Saved): Promise<void>;
  onClose(): void;
  children: ReactNode;
}

/** A short form in a dialog. If the save fails, it says why and stays open. */
export function FormSheet<Values extends FieldValues, Saved>(
  props: Props<Values, Saved>,
): ReactElement {
  const { title, form, onSave, onClose, children } = props;
  const [failure, setFailure] = useState<string>();
  const save = form.handleSubmit(
    saved => onSave(saved).then(onClose, (error: Error) => setFailure(error.message)),
    errors => setFailure(`Not saved yet. ${Object.values(errors)[0]?.message}`),
  );
  return (
    <Sheet
      title={title}
      onDismiss={onClose}
      buttons={
        <>
          <Button label="Cancel" onPress={onClose} />
          <SaveButton label="Save" save={save} />
        </>
      }
    >
      <FormProvider {...form}>{children}</FormProvider>
      {failure && <Notice tone="danger" text={failure} />}
    </Sheet>
  );
}
