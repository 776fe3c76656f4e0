import { useState } from 'react';

/** The record that a form edits. It stays once seen, so that deleting it doesn't pull the form away. */
export function useOpened<Held>(record: Held | undefined): Held | undefined {
  const [last, setLast] = useState(record);
  if (record !== undefined && record !== last) {
    setLast(record);
  }
  return record ?? last;
}
