import * as z from 'zod';
import { askToNotify, mayNotify } from '../../device/notifications';
import { definePersisted } from '../persisted';
import type { AppThunk } from '../store';

const permissionSchema = z.object({ asked: z.boolean(), allowed: z.boolean() });
type Permission = z.infer<typeof permissionSchema>;

/** `allowed` is what the system last said. Android can't tell "refused" from "never asked". */
export const persistedPermission = definePersisted(
  'notifications',
  permissionSchema,
  {
    asked: false,
    allowed: false,
  },
  { cache: true },
);

export function checkPermission(): AppThunk<Promise<Permission>> {
  return async (dispatch, getState) => {
    const allowed = await mayNotify();
    if (allowed !== persistedPermission.select(getState()).allowed) {
      dispatch(persistedPermission.update(old => ({ ...old, allowed })));
    }
    return persistedPermission.select(getState());
  };
}

export function askToBeNotified(): AppThunk<Promise<boolean>> {
  return async dispatch => {
    dispatch(persistedPermission.update(old => ({ ...old, asked: true })));
    const allowed = await askToNotify();
    dispatch(persistedPermission.update(() => ({ asked: true, allowed })));
    return allowed;
  };
}
