import type * as z from 'zod';

/** The record types that others can refer to. */
export type Referable = 'zone' | 'product' | 'tree';

/** Of a union, the fields of any member. */
type FieldOf<Data> = Data extends unknown ? keyof Data & string : never;

export interface RecordDescription<Data> {
  /** What users call it, as it reads inside a sentence. */
  label: { one: string; many: string };
  /** Names a field in a refusal. One that isn't here goes by the record's label. */
  fieldLabels: { [Field in FieldOf<Data>]?: string };
  /** Changing it needs Pro. */
  pro: boolean;
  /** The first backup version that holds it, or null if backups leave it out. */
  sinceBackup: number | null;
  /** An account has just one, under this id, and can't delete it. */
  onlyId?(accountId: string): string;
  refersTo?: { [Type in Referable]?: (record: Data) => string | string[] | undefined };
  /** Fields that mean something only together. An edit of one carries the others with it. */
  together?: FieldOf<Data>[][] | 'all';
  /** Objects whose parts are edited one by one, as if each were a field. */
  nested?: FieldOf<Data>[];
  /** Joins two copies, in place of the merge by field. */
  merge?(held: Data, sent: Data): Data;
}

export function defineRecord<Schema extends z.ZodType>(
  schema: Schema,
  description: NoInfer<RecordDescription<z.infer<Schema>>>,
): RecordDescription<z.infer<Schema>> & { schema: Schema } {
  return { schema, ...description };
}

export function fieldsBut<Field extends string>(
  schema: { shape: Record<Field, unknown> },
  others: NoInfer<Field>[],
): Field[] {
  return (Object.keys(schema.shape) as Field[]).filter(field => !others.includes(field));
}
