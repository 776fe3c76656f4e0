import { useState } from 'react';

/** The record as it was when the form opened, whatever becomes of it on another device. */
export function useOpened<Held>(record: Held | undefined): Held | undefined {
  const [opened, setOpened] = useState(record);
  if (opened === undefined && record !== undefined) {
    setOpened(record);
  }
  return opened ?? record;
}
