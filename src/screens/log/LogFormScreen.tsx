import React, { useMemo, type ReactElement, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { overLimitWords } from '../../components/calculator/problemWords';
import { namedOptions } from '../../components/fields/options';
import { FormAnyOf, FormDay, FormQuantity, FormText } from '../../components/form/FormFields';
import { FormScreen } from '../../components/form/FormScreen';
import { useRecordForm } from '../../components/form/useRecordForm';
import { useConfirm } from '../../components/ui/Confirm';
import { Notice } from '../../components/ui/Notice';
import { useToast } from '../../components/ui/Toast';
import type { RecordChange } from '../../types/records';
import type { Application } from '../../types/records/application';
import { formatDay } from '../../utils/base/dates';
import { tooCloseTo } from '../../utils/lawn/log/applications';
import { isOverNitrogenLimit } from '../../utils/lawn/nutrients';
import { seasonIdOf } from '../../utils/lawn/seasons';
import { useAppSelector } from '../../utils/store/hooks';
import { selectActiveSeasonYear, selectClosedSeason } from '../../utils/store/log/seasons';
import { selectProductsById, selectZonesById } from '../../utils/store/records/productsAndZones';
import { useFormat } from '../../utils/store/records/profile';
import { useRecords, useRefusal } from '../../utils/store/records/selectors';
import { useWrite } from '../../utils/store/records/write';
import { AREA_UNITS } from '../../utils/units/units';
import { changesOf, previewOf, type Context } from './logEntries';
import { loggedOf, logSchema, type Logged, type LogValues } from './logForm';
import { LogRowFields } from './LogRowFields';

interface Props {
  title: string;
  start: LogValues;
  editing?: Application;
  onDelete?(): Promise<boolean>;
  children?: ReactNode;
}

/** A sentence for each entry that the double-apply guard stops. */
function guardLines(
  changes: RecordChange[],
  logs: readonly Application[],
  { products, zones, editing }: Context,
): string[] {
  return changes.flatMap(({ type, data }) => {
    const product = type === 'application' && products.get(data.productId);
    // Mending a note or an amount is no second application.
    const unmoved =
      product &&
      editing?.date === data.date &&
      editing.productId === data.productId &&
      editing.zoneId === data.zoneId;
    const other =
      product &&
      !unmoved &&
      tooCloseTo({ ...data, id: editing?.id ?? data.id }, product.reapplyDays, logs);
    if (!other) {
      return [];
    }
    const interval = product.reapplyDays ? ` Its interval is ${product.reapplyDays} days.` : '';
    return `${product.name} was also logged on ${zones.get(other.zoneId)?.name} on ${formatDay(other.date)}.${interval}`;
  });
}

export function LogFormScreen({ title, start, editing, onDelete, children }: Props): ReactElement {
  const format = useFormat();
  const write = useWrite();
  const confirm = useConfirm();
  const toast = useToast();
  const logs = useRecords('application');
  const products = useAppSelector(selectProductsById);
  const zones = useAppSelector(selectZonesById);
  const closed = useAppSelector(state => selectClosedSeason(state, editing?.seasonId));
  const context = {
    products,
    zones,
    editing,
    seasonId: seasonIdOf(useAppSelector(selectActiveSeasonYear)),
  };
  const form = useRecordForm(logSchema, start, values => loggedOf(values, products));
  const [rows, zoneIds, areaSqFt] = useWatch({
    control: form.control,
    name: ['rows', 'zoneIds', 'areaSqFt'],
  });
  const preview = previewOf({ ...start, rows, zoneIds, areaSqFt }, context);
  const zoneOptions = useMemo(
    () =>
      namedOptions(
        [...zones.values()].filter(zone => !zone.archived || zone.id === editing?.zoneId),
      ),
    [editing, zones],
  );

  const save = async (logged: Logged): Promise<boolean> => {
    const changes = changesOf(logged, preview, context);
    const lines = guardLines(changes, logs, context);
    if (
      lines.length > 0 &&
      !(await confirm({
        title: 'Apply it twice?',
        text: lines.join('\n\n'),
        confirm: 'Log anyway',
      }))
    ) {
      return false;
    }
    await write(...changes);
    toast(editing ? 'Saved.' : 'Logged.');
    return true;
  };

  return (
    <FormScreen
      title={title}
      form={form}
      onSave={save}
      onDelete={onDelete}
      refusal={useRefusal('application', editing?.id)}
      readOnly={closed !== undefined}
    >
      {closed && (
        <Notice
          tone="water"
          text={`The ${closed.year} season is closed, so this entry can’t be changed.`}
        />
      )}
      {children}
      {rows.map((row, index) => (
        <LogRowFields
          key={index}
          index={index}
          row={row}
          numbered={rows.length > 1}
          products={products}
          dose={preview.doses[index] ?? null}
        />
      ))}
      <FormAnyOf
        name="zoneIds"
        label="Zones"
        options={zoneOptions}
        hint={zoneOptions.length === 0 ? 'Add a zone first, under More.' : undefined}
      />
      {isOverNitrogenLimit(preview.nLbPer1k) && (
        <Notice tone="danger" text={overLimitWords(preview.nLbPer1k, format)} />
      )}
      <FormDay name="date" label="Date" />
      <FormQuantity
        name="areaSqFt"
        label="Area treated"
        units={AREA_UNITS}
        hint="Leave it blank for all of the zones picked."
      />
      <FormText name="notes" label="Notes" multiline />
    </FormScreen>
  );
}
