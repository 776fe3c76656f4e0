import type { Entitlement } from '../../src/types/records/entitlement';

const byTime = (instants: (string | null)[]): string[] =>
  instants.filter(instant => instant !== null).sort((a, b) => Date.parse(a) - Date.parse(b));

/** The earliest trial and the latest end, so that no device takes away what another was given. */
export function mergeEntitlements(held: Entitlement, sent: Entitlement): Entitlement {
  const proUntil = byTime([held.proUntil, sent.proUntil]).at(-1) ?? null;
  return {
    ...sent,
    trialStartedAt: byTime([held.trialStartedAt, sent.trialStartedAt])[0] ?? null,
    proUntil,
    planId:
      proUntil === sent.proUntil ? (sent.planId ?? held.planId) : (held.planId ?? sent.planId),
  };
}
