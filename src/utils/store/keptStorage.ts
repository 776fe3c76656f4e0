import { storage } from '../device/storage';
import { keysUnder } from '../services/ledger/Pages';
import { keptLoaded } from './keptReducer';
import { sessionSlice } from './sessionSlice';
import type { AppThunk } from './store';

/** Loads an account's kept values, and from then on saves each one as it changes. */
export function openKept(accountId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, running) => {
    const prefix = `${accountId}/kept/`;
    const texts = await storage.getMany(await keysUnder(storage, prefix));
    dispatch(
      keptLoaded(
        Object.fromEntries(
          Object.entries(texts).map(([key, text]) => [
            key.slice(prefix.length),
            JSON.parse(text ?? 'null'),
          ]),
        ),
      ),
    );

    let saved = getState().kept;
    let seen = saved;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const save = async (): Promise<void> => {
      clearTimeout(timer);
      const values = seen;
      const changed = Object.entries(values).filter(([key, value]) => value !== saved[key]);
      if (changed.length === 0) {
        return;
      }
      const failure = await storage
        .setMany(
          Object.fromEntries(
            changed.map(([key, value]) => [prefix + key, JSON.stringify(value ?? null)]),
          ),
        )
        .then(
          () => null,
          (error: Error) => error.message,
        );
      saved = failure ? saved : values;
      if (failure !== getState().session.draftFailure) {
        dispatch(sessionSlice.actions.draftSaved(failure));
      }
    };
    const unsubscribe = running.subscribe(() => {
      if (getState().kept !== seen) {
        seen = getState().kept;
        clearTimeout(timer);
        // Outside the keystroke's own task.
        timer = setTimeout(save);
      }
    });
    running.stops.push(unsubscribe, save);
  };
}
