import * as z from 'zod';
import { id, instant, text } from './fields';

/** An account has one. */
export const ENTITLEMENT_ID = 'entitlement';

export const entitlementSchema = z.object({
  id,
  trialStartedAt: instant.nullable().default(null),
  proUntil: instant.nullable().default(null),
  /** The plan last bought in the sandbox. */
  planId: text(40).nullable().default(null),
});
export type Entitlement = z.infer<typeof entitlementSchema>;
