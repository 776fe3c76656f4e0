import React, { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { CheckField } from '../../components/fields/CheckField';
import { Section } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import type { Checklist } from './sheetWords';

export function ChecklistSection({ title, rounds, tasks }: Checklist): ReactElement {
  const [round, setRound] = useState(1);
  const [done, setDone] = useState<number[]>([]);
  const nextRound = (): void => {
    setRound(round + 1);
    setDone([]);
  };
  return (
    <Section
      title={title}
      action={
        rounds > 1 && <Text variant="label" tone="action">{`Fill ${round} of ${rounds}`}</Text>
      }
    >
      <View>
        {tasks.map(({ text, hint }, index) => (
          <CheckField
            key={index}
            label={text}
            hint={hint}
            value={done.includes(index)}
            onChange={ticked =>
              setDone(ticked ? [...done, index] : done.filter(other => other !== index))
            }
          />
        ))}
      </View>
      {round < rounds && (
        <Button label={`Start fill ${round + 1}`} icon="restart" onPress={nextRound} />
      )}
    </Section>
  );
}
