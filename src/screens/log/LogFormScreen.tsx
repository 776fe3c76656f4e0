import React, { type ReactElement, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { namedOptions } from '../../components/fields/options';
import { FormAnyOf, FormDay, FormText } from '../../components/form/FormFields';
import { FormScreen } from '../../components/form/FormScreen';
import { FormArea } from '../../components/form/PlaceFields';
import { useRecordForm } from '../../components/form/useRecordForm';
import { Notice } from '../../components/ui/Notice';
import { NewGrassNotice } from '../../components/weather/NewGrassNotice';
import type { LogDraft } from '../../types/logDraft';
import { yearOf } from '../../utils/base/dates';
import { logSchema, logToCheck } from '../../utils/drafts/log/checkLog';
import type { LogValues } from '../../utils/drafts/log/logValues';
import { productWarnings } from '../../utils/drafts/log/logWarnings';
import { productOfRow, readLog } from '../../utils/drafts/log/readLog';
import { jobOf } from '../../utils/lawn/jobs';
import { closedSeasonOf, firstOpenYear } from '../../utils/lawn/seasons';
import { useRefusal } from '../../utils/store/records/selectors';
import { LogRowFields } from './LogRowFields';
import { OverdoseNotices } from './OverdoseNotices';
import { useLogContext } from './useLogContext';
import { useSaveLog } from './useSaveLog';

interface Props {
  title: string;
  start: LogValues;
  /** The calculation that `start` was made from. */
  draft?: LogDraft;
  onDelete?(): Promise<boolean>;
  children?: ReactNode;
}

export function LogFormScreen({ title, start, draft, onDelete, children }: Props): ReactElement {
  const context = useLogContext();
  const save = useSaveLog(context, draft);
  const form = useRecordForm(logSchema, start, typed => logToCheck(typed, context));
  const values = useWatch({ control: form.control }) as LogValues;
  const reading = readLog(values, context);
  const warnings = productWarnings(reading, context);
  const products = values.rows
    .filter(row => !row.leftOut)
    .flatMap(row => productOfRow(row, context.products) ?? []);

  const opened = values.rows[0]!.saved;
  const refusal = useRefusal('application', opened?.id);
  const closed = opened && closedSeasonOf(opened, context.closed);
  const year = yearOf(values.date);
  const seasonYear = firstOpenYear(year, context.closed);
  const zoneOptions = namedOptions(
    [...context.zones.values()].filter(zone => !zone.archived || zone.id === opened?.zoneId),
  );

  return (
    <FormScreen
      title={title}
      form={form}
      onSave={() => save(form.getValues())}
      onDelete={onDelete}
      refusal={refusal}
      readOnly={Boolean(closed)}
    >
      {closed && (
        <Notice
          tone="water"
          text={`The ${closed.year} season is closed, so this entry can’t be changed.`}
        />
      )}
      {children}
      {values.rows.map((row, index) => (
        <LogRowFields
          key={index}
          index={index}
          row={row}
          inMix={values.rows.length > 1}
          products={context.products}
          warnings={warnings.filter(warning => warning.index === index)}
        />
      ))}
      <FormAnyOf
        name="zoneIds"
        label="Zones"
        options={zoneOptions}
        hint={zoneOptions.length === 0 ? 'Add a zone first, under More.' : undefined}
      />
      <OverdoseNotices rows={reading.rows} warnings={warnings} />
      {values.zoneIds.length > 0 && (
        <NewGrassNotice zoneIds={values.zoneIds} jobs={products.map(jobOf)} date={values.date} />
      )}
      <FormDay
        name="date"
        label="Date"
        hint={opened?.mixId ? 'A new date moves the whole mix, on all of its zones.' : undefined}
      />
      {!closed && seasonYear > year && (
        <Notice
          tone="water"
          text={`The ${year} season is closed, so this entry goes in ${seasonYear}’s.`}
        />
      )}
      <FormArea
        name="areaSqFt"
        label="Area treated"
        hint="Leave it blank for all of the zones picked."
      />
      <FormText name="notes" label="Notes" multiline />
    </FormScreen>
  );
}
