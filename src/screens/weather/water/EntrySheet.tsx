import React, { useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { Sheet } from '../../../components/ui/Sheet';
import { dayWord } from '../../../components/weather/timeWords';
import { useWateringEntries } from '../../../components/weather/useWatering';
import type { Day } from '../../../types/records/fields';
import type { Watering } from '../../../types/records/watering';
import { addDays, daysFrom } from '../../../utils/base/dates';
import type { Option } from '../../../utils/device/OptionPicker';
import { capital } from '../../../utils/base/text';

/** The days that the weekly sum covers, latest first. */
export function recentDayOptions(today: Day): Option<Day>[] {
  return daysFrom(addDays(today, -6), today)
    .reverse()
    .map(date => ({ value: date, label: capital(dayWord(date, today)) }));
}

interface Props<Values extends FieldValues, Saved> {
  title: string;
  form: UseFormReturn<Values, unknown, Saved>;
  entriesOf(saved: Saved): Watering[];
  onClose(): void;
  children: ReactNode;
}

/** A short form that adds to the plan's entries. It stays open if they can't be saved. */
export function EntrySheet<Values extends FieldValues, Saved>(
  props: Props<Values, Saved>,
): ReactElement {
  const { title, form, entriesOf, onClose, children } = props;
  const entries = useWateringEntries();
  const [failed, setFailed] = useState(false);
  const save = form.handleSubmit(async saved =>
    (await entries.add(entriesOf(saved), 'The plan now counts it.')) ? onClose() : setFailed(true),
  );
  return (
    <Sheet
      title={title}
      onDismiss={onClose}
      buttons={
        <>
          <Button label="Cancel" onPress={onClose} />
          <Button kind="main" label="Save" busy={form.formState.isSubmitting} onPress={save} />
        </>
      }
    >
      <FormProvider {...form}>{children}</FormProvider>
      {failed && <Notice tone="danger" text="It could not be saved. Check it and try again." />}
    </Sheet>
  );
}
