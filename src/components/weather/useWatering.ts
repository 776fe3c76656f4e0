import { useMemo } from 'react';
import type { Watering } from '../../types/records/watering';
import type { Weather } from '../../types/weather';
import { planWatering, type WateringPlan } from '../../utils/lawn/watering/planWatering';
import { useActiveZones } from '../../utils/store/records/productsAndZones';
import { useProfile } from '../../utils/store/records/profile';
import { useDeleted, useRecords } from '../../utils/store/records/selectors';
import { useWrite } from '../../utils/store/records/write';
import { useAttempt, useToast } from '../ui/Toast';

export function useWateringPlan(weather: Weather, now: number): WateringPlan {
  const profile = useProfile();
  const zones = useActiveZones();
  const calibrations = useRecords('calibration');
  const waterings = useRecords('watering');
  const applications = useRecords('application');
  const kept = useRecords('product');
  // Another device's log can still use a product that this one deleted.
  const deleted = useDeleted('product');
  return useMemo(
    () =>
      planWatering(weather, now, {
        profile: profile ?? {},
        zones,
        calibrations,
        waterings,
        applications,
        products: [...kept, ...deleted],
      }),
    [weather, now, profile, zones, calibrations, waterings, applications, kept, deleted],
  );
}

interface Entries {
  /** Saves them and says so, with an Undo. Resolves to whether it worked. */
  add(entries: readonly Watering[], done: string): Promise<boolean>;
  remove(entry: Watering): void;
}

export function useWateringEntries(): Entries {
  const write = useWrite();
  const attempt = useAttempt();
  const toast = useToast();
  const change = async (
    entries: readonly Watering[],
    deleted: boolean,
    done: string,
  ): Promise<boolean> => {
    const save = (gone: boolean): Promise<boolean> =>
      attempt(() =>
        write(...entries.map(data => ({ type: 'watering' as const, data, deleted: gone }))),
      );
    const saved = await save(deleted);
    if (saved) {
      toast(done, { label: 'Undo', onPress: () => void save(!deleted) });
    }
    return saved;
  };
  return {
    add: (entries, done) => change(entries, false, done),
    remove: entry => void change([entry], true, 'Removed.'),
  };
}
