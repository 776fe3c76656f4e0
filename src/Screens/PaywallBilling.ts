import { useMemo } from 'react';
import { useStore } from 'react-redux';
import { useConfirm } from '../components/ui/Confirm';
import type { BillingService } from '../types/billing';
import { localBilling } from '../utils/store/billing/localBilling';
import { selectEntitlement } from '../utils/store/billing/proAccess';
import { useFormat } from '../utils/store/records/profile';
import { syncNow } from '../utils/store/records/sync';
import { writeRecords } from '../utils/store/records/write';
import type { AppStore } from '../utils/store/store';

export function useBilling(): BillingService {
  const format = useFormat();
  const store = useStore() as AppStore;
  const confirm = useConfirm();
  return useMemo(
    () =>
      localBilling({
        now: Date.now,
        read: () => selectEntitlement(store.getState()),
        write: data => store.dispatch(writeRecords([{ type: 'entitlement', data }])),
        async pull() {
          await store.dispatch(syncNow());
          const { sync } = store.getState();
          if (sync.status === 'failed') {
            throw new Error(sync.failure);
          }
        },
        approve: plan =>
          confirm({
            title: 'Sandbox purchase',
            text: `${plan.name}, ${format.money(plan.price)}. No money is taken.`,
            confirm: 'Buy',
          }),
      }),
    [confirm, format, store],
  );
}
