import { MAX_CHANGED_FIELDS, type Stamps } from '../sync';

// A stamp is the time at which the server took a write, in microseconds on its own clock. Unlike a
// version, it still tells earlier from later after the server's database has been restored.

/** Release 1 had no stamps. Its versions stand in: they are in order, and below every real stamp. */
export function stampsOf({ stamps, version }: { stamps?: Stamps; version: number }): Stamps {
  return stamps ?? { created: version };
}

/** When the record was last written whole. */
export function wholeStampOf({ created, replaced }: Stamps): number {
  return replaced ?? created;
}

export function stampOf(stamps: Stamps, field: string): number {
  const { fields = {} } = stamps;
  return Object.hasOwn(fields, field) ? fields[field]! : wholeStampOf(stamps);
}

export function lastStampOf(stamps: Stamps): number {
  return Math.max(wholeStampOf(stamps), ...Object.values(stamps.fields ?? {}));
}

function withFields(stamps: Stamps, stamped: [string, number][]): Stamps {
  const all = { ...stamps, fields: { ...stamps.fields, ...Object.fromEntries(stamped) } };
  if (Object.keys(all.fields).length > MAX_CHANGED_FIELDS) {
    return { created: stamps.created, replaced: lastStampOf(all) };
  }
  return stamped.length > 0 ? all : stamps;
}

/** After a write of those fields, or with no list, of the whole record. */
export function restamped(
  old: Stamps | undefined,
  stamp: number,
  fields?: readonly string[],
): Stamps {
  if (!old) {
    return { created: stamp };
  }
  return fields
    ? withFields(
        old,
        fields.map(field => [field, stamp]),
      )
    : { created: old.created, replaced: stamp };
}

/** For each field, the later of its two stamps. */
export function laterStamps(held: Stamps, other: Stamps): Stamps {
  const replaced = wholeStampOf(other);
  return withFields(
    replaced > wholeStampOf(held) ? { ...held, replaced } : held,
    Object.keys({ ...held.fields, ...other.fields }).map(field => [
      field,
      Math.max(stampOf(held, field), stampOf(other, field)),
    ]),
  );
}
