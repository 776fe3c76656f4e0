import type { Zone } from '../../types/records/zone';
import { useToday } from '../../utils/device/useNow';
import { exceptionTo, type Exception } from '../../utils/lawn/localRules/exceptions';
import { rulesAt, type LocalRule } from '../../utils/lawn/localRules/regions';
import { usePersisted } from '../../utils/store/persisted';
import { useProfile } from '../../utils/store/records/profile';
import { persistedRuleAnswers } from '../../utils/store/year/ruleAnswers';

interface LocalRules {
  /** Every rule at the user's ZIP code. None without an account. */
  rules: LocalRule[];
  exceptionTo(rule: LocalRule): Exception | null;
  /** Records, or takes back, the user's word that the rule doesn't hold for them. */
  answer(rule: LocalRule, setAside: boolean): void;
}

export function useLocalRules(zones: readonly Zone[]): LocalRules {
  const today = useToday();
  const zip = useProfile()?.zip ?? '';
  const [answers, update] = usePersisted(persistedRuleAnswers);
  const lawn = { zip, answers, zones };
  return {
    rules: rulesAt(zip),
    exceptionTo: rule => exceptionTo(rule, lawn, today),
    answer: ({ kind }, setAside) =>
      update(old =>
        kind === 'phosphorus'
          ? { ...old, soilTestOn: setAside ? today : null }
          : { ...old, noSummerBanAt: setAside ? zip : null },
      ),
  };
}
