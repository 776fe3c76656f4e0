import { yearOf } from '../../base/dates';
import { groupBy, unique } from '../../base/lists';
import { byName } from '../../base/search';
import type { SeasonLogs } from '../seasons';
import { totalDelivered, type TotalDelivered } from './delivered';
import type { Names } from './seasonNames';

export interface SeasonTotals {
  logs: number;
  products: number;
  /** Logs dated in an earlier year, which was closed by the time that they came. */
  carriedOver: number;
  zones: ({ id: string; name: string } & TotalDelivered)[];
}

export function seasonTotals({ year, logs }: SeasonLogs, names: Names): SeasonTotals {
  return {
    logs: logs.length,
    products: unique(logs.map(log => log.productId)).length,
    carriedOver: logs.filter(log => yearOf(log.date) < year).length,
    zones: [...groupBy(logs, log => log.zoneId)]
      .map(([id, own]) => ({
        id,
        name: names.zones.get(id)?.name ?? 'Unknown zone',
        ...totalDelivered(own),
      }))
      .sort(byName),
  };
}
