import * as z from 'zod';
import { askToNotify, mayNotify } from '../device/notifications';
import { defineKept } from './kept';
import type { AppThunk } from './store';

const permissionSchema = z.object({ asked: z.boolean(), allowed: z.boolean() });
type Permission = z.infer<typeof permissionSchema>;

/** `allowed` is what the system last said. Android can't tell "refused" from "never asked". */
export const keptPermission = defineKept('notifications', permissionSchema, {
  asked: false,
  allowed: false,
});

export function checkPermission(): AppThunk<Promise<Permission>> {
  return async (dispatch, getState) => {
    const allowed = await mayNotify();
    if (allowed !== keptPermission.select(getState()).allowed) {
      dispatch(keptPermission.update(old => ({ ...old, allowed })));
    }
    return keptPermission.select(getState());
  };
}

export function askToBeNotified(): AppThunk<Promise<boolean>> {
  return async dispatch => {
    dispatch(keptPermission.update(old => ({ ...old, asked: true })));
    const allowed = await askToNotify();
    dispatch(keptPermission.update(() => ({ asked: true, allowed })));
    return allowed;
  };
}
