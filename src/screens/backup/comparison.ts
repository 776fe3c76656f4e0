import type { RecordChange, RecordType } from '../../types/records';
import { deviceDay, formatDay } from '../../utils/base/dates';
import type { Backup } from '../../utils/storage/backup/backupFile';

const NAMES: Partial<Record<RecordType, string>> = {
  zone: 'Zones',
  product: 'Products',
  application: 'Logs',
  phReading: 'pH readings',
  tree: 'Trees',
  treeCareLog: 'Tree care logs',
  treePhoto: 'Tree photos',
  season: 'Closed seasons',
  calibration: 'Sprinkler tests',
  watering: 'Watering entries',
};

/** What the file holds against what it would replace. */
export function comparison({ createdAt, records }: Backup, held: readonly RecordChange[]): string {
  const lines = Object.entries(NAMES).flatMap(([type, name]) => {
    const [inFile, now] = [records, held].map(
      list => list.filter(record => record.type === type).length,
    ) as [number, number];
    return inFile + now > 0
      ? `${name}: ${inFile.toLocaleString('en-US')} in the file, ${now.toLocaleString('en-US')} now`
      : [];
  });
  return [
    `The backup of ${formatDay(deviceDay(Date.parse(createdAt)))} replaces your records and settings, on all your devices.`,
    '',
    ...lines,
  ].join('\n');
}
