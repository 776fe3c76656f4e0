export interface Plan {
  id: string;
  name: string;
  /** In dollars. */
  price: number;
  lengthMs: number;
}

/** An account that never had Pro is `lapsed`, with no `proUntil`. */
export interface BillingStatus {
  state: 'trial' | 'active' | 'lapsed';
  proUntil: string | null;
}

export interface BillingService {
  /** The trial is among them until it has been used. */
  getPlans(): Promise<Plan[]>;
  /** A refused or cancelled purchase leaves the status as it was. */
  startPurchase(planId: string): Promise<BillingStatus>;
  restore(): Promise<BillingStatus>;
  getStatus(): Promise<BillingStatus>;
}
