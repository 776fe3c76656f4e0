import React, { type ReactElement } from 'react';
import type { Zone } from '../../types/records/zone';
import type { LocalRule } from '../../utils/lawn/localRules/regions';
import { useFormat } from '../../utils/store/records/profile';
import { CheckField } from '../fields/CheckField';
import { Stack } from '../ui/Layout';
import { Text } from '../ui/Text';
import { ANSWERS, ruleDetails, RULES_CHANGE, ruleWords, sourceWords } from './ruleWords';
import { useLocalRules } from './useLocalRules';

interface Props {
  rules: readonly LocalRule[];
  zones: readonly Zone[];
}

/** Rules in full: the small print, the citation, the age of our sources and the user's answer. */
export function RuleList({ rules, zones }: Props): ReactElement {
  const format = useFormat();
  const { exceptionTo, answer } = useLocalRules(zones);
  return (
    <Stack gap="l">
      {rules.map((rule, index) => {
        const [details, label, exception] = [
          ruleDetails(rule),
          ANSWERS[rule.kind],
          exceptionTo(rule),
        ];
        return (
          <Stack key={index} gap="xs">
            <Text variant="strong">{ruleWords(rule, format)}</Text>
            {details ? <Text variant="small">{details}</Text> : null}
            <Text variant="small" tone="muted">
              {sourceWords(rule)}
            </Text>
            {exception === 'newLawn' && (
              <Text variant="small">This lawn was planted this year.</Text>
            )}
            {label && exception !== 'newLawn' && (
              <CheckField
                label={label}
                value={exception !== null}
                onChange={setAside => answer(rule, setAside)}
              />
            )}
          </Stack>
        );
      })}
      <Text variant="small" tone="muted">
        {RULES_CHANGE}
      </Text>
    </Stack>
  );
}
