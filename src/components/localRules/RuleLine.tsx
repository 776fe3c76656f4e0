import React, { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Zone } from '../../types/records/zone';
import { plural } from '../../utils/base/text';
import type { LocalRule } from '../../utils/lawn/localRules/regions';
import { useFormat } from '../../utils/store/records/profile';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { shape, space, themedStyles } from '../ui/theme';
import { useToast } from '../ui/Toast';
import { RuleList } from './RuleList';
import { ANSWERS, ruleWords } from './ruleWords';
import { useLocalRules } from './useLocalRules';

interface Props {
  /** The rules that were run into, whether or not the user has answered them. */
  conflicts: readonly LocalRule[];
  zones: readonly Zone[];
}

const ICON_SIZE = 20;

/** One calm line for the first rule that still holds. It opens them all in full. */
export function RuleLine({ conflicts, zones }: Props): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const toast = useToast();
  const [reading, setReading] = useState(false);
  const { exceptionTo, answer } = useLocalRules(zones);
  const [rule, ...others] = conflicts.filter(conflict => !exceptionTo(conflict));
  const answerLabel = rule && ANSWERS[rule.kind];
  const close = (): void => setReading(false);
  return (
    <>
      {rule && (
        <View style={styles.box}>
          <Tappable onPress={() => setReading(true)} style={styles.line}>
            <Icon name="scale-balance" tone="water" size={ICON_SIZE} />
            <Text variant="small" style={styles.words}>
              {`${ruleWords(rule, format)} `}
              <Text variant="label" tone="water">
                {others.length > 0 ? `See ${plural(others.length, 'more rule')}` : 'See the rule'}
              </Text>
            </Text>
            <Icon name="chevron-right" tone="water" />
          </Tappable>
          {answerLabel && (
            <View style={styles.answer}>
              <Button
                kind="plain"
                label={answerLabel}
                onPress={() => {
                  answer(rule, true);
                  toast('Got it.', { label: 'Undo', onPress: () => answer(rule, false) });
                }}
              />
            </View>
          )}
        </View>
      )}
      {reading && (
        <Sheet
          title="Local rules"
          onDismiss={close}
          buttons={<Button label="Close" onPress={close} />}
        >
          <RuleList rules={conflicts} zones={zones} />
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  box: {
    paddingHorizontal: space.s + 2,
    borderRadius: shape.radius,
    backgroundColor: colors.waterGround,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingVertical: space.s },
  words: { flex: 1 },
  answer: { marginLeft: ICON_SIZE + space.s },
}));
