import React, { useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { Sheet } from '../../../components/ui/Sheet';
import { dayWord } from '../../../components/weather/timeWords';
import type { Day } from '../../../types/records/fields';
import { addDays, daysFrom } from '../../../utils/base/dates';
import { capital } from '../../../utils/base/text';
import type { Option } from '../../../utils/device/OptionPicker';
import { WEEK } from '../../../utils/lawn/watering/calendar';

/** The days that the weekly sum covers, latest first. */
export function recentDayOptions(today: Day): Option<Day>[] {
  return daysFrom(addDays(today, 1 - WEEK), today)
    .reverse()
    .map(date => ({ value: date, label: capital(dayWord(date, today)) }));
}

interface Props<Values extends FieldValues, Saved> {
  title: string;
  form: UseFormReturn<Values, unknown, Saved>;
  /** Resolves to whether it worked. */
  onSave(saved: Saved): Promise<boolean>;
  onClose(): void;
  children: ReactNode;
}

/** A short form that tells the plan something. It stays open if that can't be saved. */
export function FormSheet<Values extends FieldValues, Saved>(
  props: Props<Values, Saved>,
): ReactElement {
  const { title, form, onSave, onClose, children } = props;
  const { isSubmitting } = useFormState({ control: form.control });
  const [failed, setFailed] = useState(false);
  const save = form.handleSubmit(async saved =>
    (await onSave(saved)) ? onClose() : setFailed(true),
  );
  return (
    <Sheet
      title={title}
      onDismiss={onClose}
      buttons={
        <>
          <Button label="Cancel" onPress={onClose} />
          <Button kind="main" label="Save" busy={isSubmitting} onPress={save} />
        </>
      }
    >
      <FormProvider {...form}>{children}</FormProvider>
      {failed && <Notice tone="danger" text="It could not be saved. Check it and try again." />}
    </Sheet>
  );
}
