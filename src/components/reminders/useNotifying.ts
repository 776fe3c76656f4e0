import { useEffect } from 'react';
import { AppState } from 'react-native';
import * as z from 'zod';
import { askToNotify, mayNotify, openSystemSettings } from '../../utils/device/notifications';
import { defineKept, useKept } from '../../utils/store/kept';

/** `allowed` is what the system last said. Android can't tell "refused" from "never asked". */
const keptPermission = defineKept(
  'notifications',
  z.object({ asked: z.boolean(), allowed: z.boolean() }),
  { asked: false, allowed: false },
);

interface Notifying {
  asked: boolean;
  allowed: boolean;
  ask(): Promise<boolean>;
  /** Asks, and opens the system's settings if that is the only way left. */
  turnOn(): Promise<void>;
}

export function useNotifying(): Notifying {
  const [permission, update] = useKept(keptPermission);
  useEffect(() => {
    const check = (): void =>
      void mayNotify().then(allowed =>
        update(old => (old.allowed === allowed ? old : { ...old, allowed })),
      );
    check();
    const foreground = AppState.addEventListener('change', check);
    return () => foreground.remove();
  }, [update]);

  const ask = async (): Promise<boolean> => {
    update(old => ({ ...old, asked: true }));
    const allowed = await askToNotify();
    update(() => ({ asked: true, allowed }));
    return allowed;
  };
  return {
    ...permission,
    ask,
    turnOn: async () => ((await ask()) ? undefined : openSystemSettings()),
  };
}
