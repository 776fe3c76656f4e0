import React, { useRef, useState, type ReactElement } from 'react';
import { Button } from '../ui/Button';

/** Most saves are over sooner, and drawing a spinner would only hold them up. */
const SPINNER_AFTER_MS = 200;

/** A second tap while it is saving does nothing. */
export function SaveButton({
  label,
  save,
}: {
  label: string;
  save(): Promise<void>;
}): ReactElement {
  const saving = useRef(false);
  const [slow, setSlow] = useState(false);
  const press = async (): Promise<void> => {
    if (!saving.current) {
      saving.current = true;
      const timer = setTimeout(() => setSlow(true), SPINNER_AFTER_MS);
      await save().finally(() => {
        clearTimeout(timer);
        saving.current = false;
        setSlow(false);
      });
    }
  };
  return <Button kind="main" label={label} busy={slow} onPress={press} />;
}
