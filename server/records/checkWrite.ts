import type { ErrorReply } from '../../src/types/api';
import { isRecordType, RECORDS } from '../../src/types/records';
import { checkNewRecord, fieldsOf, sentenceOf } from '../../src/types/records/check';
import { writeSchema, type Write } from '../../src/types/sync';

function refusal(fields: Record<string, string>): ErrorReply {
  return { error: 'invalid', message: sentenceOf(fields), fields };
}

/** The write as it will be stored, or why it is refused. */
export function checkWrite(given: unknown, userId: string): Write | ErrorReply {
  const parsed = writeSchema.safeParse(given);
  if (!parsed.success) {
    return refusal(fieldsOf(parsed.error));
  }
  const write = parsed.data;
  const { type, id } = write;
  if (!isRecordType(type)) {
    return refusal({ type: 'There is no such record type.' });
  }
  const onlyId = RECORDS[type].onlyId?.(userId);
  if (onlyId && (id !== onlyId || write.deleted)) {
    return refusal({
      id: `An account has one ${type}, with the id ${onlyId}, and it can’t be deleted.`,
    });
  }
  if (!write.data) {
    return write.deleted ? write : refusal({ data: 'Send the record, or deleted: true.' });
  }
  // The owner comes from the token and the id from the write, whatever the data says.
  const checked = checkNewRecord(type, { ...write.data, id, userId: undefined });
  return checked.fields ? { error: 'invalid', ...checked } : { ...write, data: checked.data };
}
