import { createReducer } from '@reduxjs/toolkit';
import type { BillingService, BillingStatus, Plan } from '../../../types/billing';
import { readHealth } from '../../api/auth';
import { createAppAsyncThunk } from '../hooks';
import { accountClosed } from '../records/reducer';
import { sync } from '../records/sync';
import { writeRecords } from '../records/write';
import type { AppThunk } from '../store';
import { localBilling, type Approve } from './localBilling';
import { selectEntitlement } from './proAccess';

/** The one place that chooses the billing service. */
function billingService(approve: Approve = async () => false): AppThunk<BillingService> {
  return (dispatch, getState) =>
    localBilling({
      approve,
      demo: getState().billing.demo,
      now: Date.now,
      read: () => selectEntitlement(getState()),
      write: data => dispatch(writeRecords([{ type: 'entitlement', data }])),
      pull: () => dispatch(sync()).unwrap(),
    });
}

export const checkForDemo = createAppAsyncThunk('billing/checkForDemo', () => readHealth());

export const loadPlans = createAppAsyncThunk(
  'billing/loadPlans',
  (_, { dispatch }): Promise<Plan[]> => dispatch(billingService()).getPlans(),
);

export const purchase = createAppAsyncThunk(
  'billing/purchase',
  (order: { planId: string; approve: Approve }, { dispatch }): Promise<BillingStatus> =>
    dispatch(billingService(order.approve)).startPurchase(order.planId),
  // A second tap must not buy twice.
  { condition: (_, { getState }): boolean => getState().billing.buying === null },
);

export const restorePurchases = createAppAsyncThunk(
  'billing/restore',
  (_, { dispatch }): Promise<BillingStatus> => dispatch(billingService()).restore(),
);

interface BillingState {
  demo: boolean;
  plans: Plan[];
  /** The id of the plan being bought. */
  buying: string | null;
}

const NO_PLANS: BillingState = { demo: false, plans: [], buying: null };

export const billingReducer = createReducer(NO_PLANS, builder => {
  builder
    .addCase(accountClosed, () => NO_PLANS)
    .addCase(checkForDemo.fulfilled, (state, { payload }) => {
      state.demo = payload.demo ?? false;
    })
    .addCase(loadPlans.fulfilled, (state, { payload }) => {
      state.plans = payload;
    })
    .addCase(purchase.pending, (state, { meta }) => {
      state.buying = meta.arg.planId;
    })
    .addMatcher(purchase.settled, state => {
      state.buying = null;
    });
});
