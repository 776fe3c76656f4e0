import React, { useMemo, type ReactElement } from 'react';
import type { Zone } from '../../types/records/zone';
import { formatDay } from '../../utils/base/dates';
import { saidOnce } from '../../utils/base/text';
import { useToday } from '../../utils/device/useNow';
import { grassNamed } from '../../utils/lawn/grasses';
import { nitrogenInYear, yearlyNitrogen } from '../../utils/lawn/log/applications';
import { useAppSelector } from '../../utils/store/hooks';
import { selectApplicationsDue } from '../../utils/store/log/reminders';
import { useFormat } from '../../utils/store/records/profile';
import { useRecords } from '../../utils/store/records/selectors';
import { Stack } from '../ui/Layout';
import { Notice } from '../ui/Notice';

interface Props {
  zones: readonly Zone[];
  /** What the application in hand would add. */
  nLbPer1k: number;
  productIds: readonly string[];
}

/** What the log has to say about a calculation: the year's nitrogen, and whether it is too soon. */
export function YearlyNitrogen({ zones, nLbPer1k, productIds }: Props): ReactElement {
  const format = useFormat();
  const today = useToday();
  const logs = useRecords('application');
  const due = useAppSelector(selectApplicationsDue);
  const soFar = useMemo(
    () => zones.map(zone => nitrogenInYear(logs, zone.id, today)),
    [logs, today, zones],
  );
  const notDue = useMemo(
    () =>
      due.flatMap(one =>
        one.targetType === 'application' &&
        one.dueDate > today &&
        productIds.includes(one.product.id) &&
        zones.some(zone => zone.id === one.zone.id)
          ? `${one.product.name} isn’t due on ${one.zone.name} until ${formatDay(one.dueDate)}.`
          : [],
      ),
    [due, productIds, today, zones],
  );
  const years = zones.map((zone, index) => {
    const grass = grassNamed(zone.grassType);
    const { total, over } = yearlyNitrogen(soFar[index]!, nLbPer1k, grass);
    const range = grass
      ? `${over ? 'That is more than' : 'A year’s range for'} ${grass.name}${over ? ' needs' : ''}: ${grass.yearlyNLbPer1k.map(lb => format.nutrient(lb)).join(' to ')}.`
      : 'Set the zone’s grass to see its yearly range.';
    const sum = `${format.nutrient(soFar[index]!)} N logged this year + ${format.nutrient(nLbPer1k)} = ${format.nutrient(total)} per ${format.nutrientBasis}.`;
    return { name: zone.name, text: `${sum} ${range}`, over };
  });
  return (
    <Stack gap="s">
      {notDue.length > 0 && <Notice tone="caution" text={notDue.join('\n')} />}
      {nLbPer1k > 0 &&
        saidOnce(years).map(({ name, text, over }, index) => (
          <Notice key={index} tone={over ? 'caution' : 'water'} text={`${name}: ${text}`} />
        ))}
    </Stack>
  );
}
