import type { Pulled } from '../../src/types/sync';
import type { Tables } from '../database/tables';

export type Row = Omit<Tables['records'], 'user_id' | 'batch'>;

export const keyOf = ({ type, id }: { type: string; id: string }): string => `${type}/${id}`;

export function recordOf({ type, id, version, revision, deleted, data, stamps }: Row): Pulled {
  return {
    type,
    id,
    version,
    revision,
    deleted,
    data: data === null ? null : JSON.parse(data),
    stamps: stamps === null ? undefined : JSON.parse(stamps),
  };
}

export function rowOf({ data, stamps, ...rest }: Required<Pulled>): Row {
  return { ...rest, data: data && JSON.stringify(data), stamps: JSON.stringify(stamps) };
}
