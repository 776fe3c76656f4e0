import { descriptionOf, isRecordType } from '.';
import type { Data, Stamps } from '../sync';
import type { RecordDescription } from './description';
import { laterStamps, stampOf } from './stamps';

// How two copies of a record become one. Devices and the server share these rules, so they agree.

/** Being deleted merges like any field, under the name `deleted`. */
export interface Contents {
  data: Data;
  deleted: boolean;
}

type Stamped = Contents & { stamps: Stamps };

/** A type from a newer app has no description here. */
function rulesOf(type: string): Partial<RecordDescription<Data>> {
  return isRecordType(type) ? descriptionOf(type) : {};
}

export function isSameJson(a: unknown, b: unknown): boolean {
  return a === b || JSON.stringify(a) === JSON.stringify(b);
}

const fieldsIn = (a: Data, b: Data): string[] => Object.keys({ ...a, ...b });
const partsOf = (data: Data, field: string): Data => (data[field] ?? {}) as Data;

function differences(a: Data, b: Data, nested: readonly string[] = []): string[] {
  return fieldsIn(a, b)
    .filter(field => !isSameJson(a[field], b[field]))
    .flatMap(field =>
      nested.includes(field)
        ? differences(partsOf(a, field), partsOf(b, field)).map(part => `${field}.${part}`)
        : field,
    );
}

export function changedFields(type: string, before: Contents, after: Contents): string[] {
  const fields = differences(before.data, after.data, rulesOf(type).nested);
  return before.deleted === after.deleted ? fields : [...fields, 'deleted'];
}

type Takes = (field: string) => boolean;

function mixData(held: Data, sent: Data, takes: Takes, nested: readonly string[] = []): Data {
  const valueOf = (field: string): unknown =>
    nested.includes(field)
      ? mixData(partsOf(held, field), partsOf(sent, field), part => takes(`${field}.${part}`))
      : (takes(field) ? sent : held)[field];
  const entries = fieldsIn(held, sent).map(field => [field, valueOf(field)]);
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

function mix(type: string, held: Contents, sent: Contents, takes: Takes): Contents {
  const { merge, nested } = rulesOf(type);
  return {
    data: merge?.(held.data, sent.data) ?? mixData(held.data, sent.data, takes, nested),
    deleted: (takes('deleted') ? sent : held).deleted,
  };
}

/**
 * The changed fields and those that move with them. Where that takes a field away from its held
 * value, the field's other groups move too: a bag in pounds makes a product dry again, so its rate
 * can't stay in fluid ounces.
 */
export function fieldsMoved(type: string, held: Data, sent: Data, changed: string[]): string[] {
  const { together = [] } = rulesOf(type);
  const groups = together === 'all' ? [fieldsIn(held, sent)] : together;
  const groupsOf = (fields: string[]): string[] =>
    groups.filter(group => group.some(field => fields.includes(field))).flat();
  const carried = groupsOf(changed);
  // An absent flag is a false one.
  const upset = carried.filter(field => !isSameJson(held[field] ?? false, sent[field] ?? false));
  return [...new Set([...changed, ...carried, ...groupsOf(upset)])];
}

/** `held` with the changed fields of `sent`. With no list of them, `sent` replaces it whole. */
export function withEdit(
  type: string,
  held: Contents,
  sent: Contents,
  changed: string[] | undefined,
): Contents {
  const moved = changed && fieldsMoved(type, held.data, sent.data, changed);
  return mix(type, held, sent, field => moved?.includes(field) ?? true);
}

/** `held` with each field that `sent` has from a later write, which the server must have lost. */
export function withRefill(type: string, held: Stamped, sent: Stamped): Stamped {
  return {
    ...mix(type, held, sent, field => stampOf(sent.stamps, field) > stampOf(held.stamps, field)),
    stamps: laterStamps(held.stamps, sent.stamps),
  };
}
