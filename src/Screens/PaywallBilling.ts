import { useMemo } from 'react';
import { useStore } from 'react-redux';
import { useConfirm } from '../components/Confirm';
import type { BillingService } from '../types/billing';
import { localBilling } from '../utils/services/billing';
import { selectEntitlement } from '../utils/store/pro';
import { syncNow } from '../utils/store/session';
import type { AppStore } from '../utils/store/store';
import { writeRecords } from '../utils/store/write';
import { formatMoney } from '../utils/units/formatNumber';

export function useBilling(): BillingService {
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
          const { sync } = store.getState().session;
          if (sync.kind === 'failed') {
            throw new Error(sync.message);
          }
        },
        approve: plan =>
          confirm({
            title: 'Sandbox purchase',
            text: `${plan.name}, ${formatMoney(plan.price)}. No money is taken.`,
            confirm: 'Buy',
          }),
      }),
    [confirm, store],
  );
}
