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

const byTime = (instants: (string | null)[]): string[] =>
  instants.filter(at => at !== null).sort((a, b) => Date.parse(a) - Date.parse(b));

/**
 * The earliest trial and the latest end, so that no device takes away what another was given. A
 * second trial, started on a device that hadn't heard of the first, adds no time.
 */
export function mergeEntitlements(held: Entitlement, sent: Entitlement): Entitlement {
  const trialStartedAt = byTime([held.trialStartedAt, sent.trialStartedAt])[0] ?? null;
  const isSecondTrial = (one: Entitlement): boolean =>
    one.planId === null && one.trialStartedAt !== null && one.trialStartedAt !== trialStartedAt;
  const ends = [held, sent].filter(one => !isSecondTrial(one)).map(one => one.proUntil);
  const proUntil = byTime(ends).at(-1) ?? null;
  return {
    ...sent,
    trialStartedAt,
    proUntil,
    planId:
      proUntil === sent.proUntil ? (sent.planId ?? held.planId) : (held.planId ?? sent.planId),
  };
}
