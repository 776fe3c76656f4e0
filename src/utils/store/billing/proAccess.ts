import type { BillingStatus } from '../../../types/billing';
import { ENTITLEMENT_ID, type Entitlement } from '../../../types/records/entitlement';
import { useNow } from '../../device/useNow';
import { useAppSelector } from '../hooks';
import { selectRecord } from '../records/selectors';
import type { AppState } from '../store';
import { statusOf } from './localBilling';

/** `readOnly` follows a real lapse; `locked` is for an account that never had Pro. */
type ProAccess = 'full' | 'readOnly' | 'locked';

export function selectEntitlement(state: AppState): Entitlement | undefined {
  return selectRecord(state, 'entitlement', ENTITLEMENT_ID);
}

function accessOf({ state, proUntil }: BillingStatus): ProAccess {
  return state !== 'lapsed' ? 'full' : proUntil ? 'readOnly' : 'locked';
}

export function useBillingStatus(): BillingStatus {
  return statusOf(useAppSelector(selectEntitlement), useNow());
}

export function useProAccess(): ProAccess {
  return accessOf(useBillingStatus());
}
