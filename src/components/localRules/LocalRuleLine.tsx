import React, { type ReactElement } from 'react';
import type { Zone } from '../../types/records/zone';
import { useToday } from '../../utils/device/useNow';
import { conflictsOf, type Applied } from '../../utils/lawn/localRules/conflicts';
import { RuleLine } from './RuleLine';
import { useLocalRules } from './useLocalRules';

interface Props {
  applied: readonly Applied[];
  zones: readonly Zone[];
}

/** One calm line when an application, made today, runs into a local rule. Nothing otherwise. */
export function LocalRuleLine({ applied, zones }: Props): ReactElement | null {
  const conflicts = conflictsOf(applied, useLocalRules(zones).rules, useToday());
  return conflicts.length > 0 ? <RuleLine conflicts={conflicts} zones={zones} /> : null;
}
