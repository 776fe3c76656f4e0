import type { RecordChange } from '../../types/records';
import type { Application } from '../../types/records/application';
import type { Product } from '../../types/records/product';
import type { Zone } from '../../types/records/zone';
import { newId } from '../../utils/base/ids';
import { exceeds, sum } from '../../utils/base/numbers';
import type { Blocked, Warning } from '../../utils/lawn/calculator/problems';
import { zonesAreaSqFt } from '../../utils/lawn/calculator/zoneShares';
import { deliveredBy, rescaled, splitOverZones } from '../../utils/lawn/log/applications';
import { perThousand, type Npk } from '../../utils/lawn/nutrients';
import { storedRatePer1k } from '../../utils/lawn/productRecord';
import { isPesticide } from '../../utils/lawn/products';
import { storedOf } from '../../utils/units/entries';
import { amountOf, labelOf, NEW_PRODUCT, type Logged, type LogValues } from './logForm';

export interface Context {
  products: ReadonlyMap<string, Product>;
  zones: ReadonlyMap<string, Zone>;
  seasonId: string;
  editing?: Application;
}

export interface CheckedRow {
  label: Omit<Product, 'id'>;
  amount: number;
  nutrients: Npk | Blocked;
  aboveLabel: Warning | null;
}

export interface Preview {
  zones: Zone[];
  areaSqFt: number;
  /** Null for a row that isn't filled in yet. */
  doses: (CheckedRow | null)[];
  nLbPer1k: number;
}

/** What the form comes to so far. */
export function previewOf(
  values: LogValues,
  { products, zones: allZones, editing }: Context,
): Preview {
  const zones = values.zoneIds.flatMap(id => allZones.get(id) ?? []);
  const areaSqFt = storedOf(values.areaSqFt) ?? zonesAreaSqFt(zones);
  const doses = values.rows.map(row => {
    const label = labelOf(row, products);
    const amount = amountOf(row, products);
    if (!label || !amount || !areaSqFt) {
      return null;
    }
    const frozenSqFt =
      editing?.productId === row.productId &&
      (editing.areaSqFt ?? allZones.get(editing.zoneId)?.areaSqFt);
    const per1k = perThousand(amount, areaSqFt);
    const labelPer1k = isPesticide(label)
      ? storedRatePer1k(products.get(row.productId!) ?? label)
      : null;
    return {
      label,
      amount,
      nutrients: frozenSqFt
        ? rescaled(editing, frozenSqFt, amount, areaSqFt)
        : deliveredBy(label, amount, areaSqFt),
      aboveLabel:
        labelPer1k && exceeds(per1k, labelPer1k)
          ? { kind: 'aboveLabelRate' as const, per1k, labelPer1k }
          : null,
    };
  });
  return {
    zones,
    areaSqFt,
    doses,
    nLbPer1k: sum(doses.map(dose => (dose && 'n' in dose.nutrients ? dose.nutrients.n : 0))),
  };
}

/** Any new products, and an entry for each product on each zone. */
export function changesOf(
  logged: Logged,
  { zones, areaSqFt, doses }: Preview,
  { seasonId, editing }: Context,
): RecordChange[] {
  const mixId = editing?.mixId ?? (logged.rows.length > 1 ? newId() : null);
  return logged.rows.flatMap((row, index): RecordChange[] => {
    const dose = doses[index];
    if (!dose || zones.length === 0) {
      throw new Error('The product or the zone is no longer there. Pick another.');
    }
    const { label, amount, nutrients } = dose;
    if ('kind' in nutrients) {
      throw new Error(
        `${label.name || 'This product'} is a liquid with nutrients, so it needs its density. Enter it with the product.`,
      );
    }
    const isNew = row.productId === NEW_PRODUCT;
    const productId = isNew ? newId() : row.productId;
    const entries = splitOverZones(label, amount, zones, areaSqFt, nutrients).map(
      (dosage, at): RecordChange => ({
        type: 'application',
        data: {
          ...dosage,
          id: (at === 0 && editing?.id) || newId(),
          productId,
          seasonId: editing?.seasonId ?? seasonId,
          date: logged.date,
          notes: logged.notes,
          mixId,
        },
      }),
    );
    return isNew
      ? [
          {
            type: 'product',
            data: { ...label, id: productId, name: row.name, reapplyDays: row.reapplyDays },
          },
          ...entries,
        ]
      : entries;
  });
}
