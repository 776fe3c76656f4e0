import React, { useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { CheckField } from '../../components/fields/CheckField';
import { Button } from '../../components/ui/Button';
import { Columns, Section } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { useToast } from '../../components/ui/Toast';
import { formatDay } from '../../utils/base/dates';
import { sum } from '../../utils/base/numbers';
import { useToday } from '../../utils/device/useNow';
import {
  persistedSheetProgress,
  type SheetProgress,
} from '../../utils/store/calculator/sheetProgress';
import { usePersisted } from '../../utils/store/persisted';
import type { Checklist, SheetWords, Task } from './sheetWords';

/** A second tap this soon is a slip of the thumb: nobody sprays a tank in a second. */
const DOUBLE_TAP_MS = 600;

interface Props {
  words: SheetWords;
  /** Changes with any measure on the sheet, and not with the units that it is printed in. */
  measures: string;
}

/** The sheet's steps, one fill at a time. What is checked outlasts Back and a restart. */
export function Checklists({
  words: { spread, tank, readyToSpray },
  measures,
}: Props): ReactElement {
  const today = useToday();
  const toast = useToast();
  const [saved, update] = usePersisted(persistedSheetProgress);
  const turnedAt = useRef(0);
  const fresh: SheetProgress = { measures, day: today, fill: 1, done: [] };
  const progress = saved?.measures === measures ? saved : fresh;
  const { fill, done } = progress;
  const fills = sum(tank.map(({ count }) => count));
  const change = (part: Partial<SheetProgress>): void =>
    update(() => ({ ...progress, ...part, day: today }));

  const turnTo = (next: number): void => {
    if (Date.now() - turnedAt.current > DOUBLE_TAP_MS) {
      turnedAt.current = Date.now();
      change({ fill: next });
    }
  };
  const clear = (): void => {
    update(() => null);
    toast('Checks cleared.', { label: 'Undo', onPress: () => update(() => saved) });
  };
  const checks = (list: string, tasks: readonly Task[]): ReactElement => (
    <View>
      {tasks.map(({ text, hint }, step) => {
        const others = done.filter(check => check.list !== list || check.step !== step);
        return (
          <CheckField
            key={step}
            label={text}
            hint={hint}
            value={others.length < done.length}
            onChange={checked =>
              change({ done: checked ? [...others, { list, step, text }] : others })
            }
          />
        );
      })}
    </View>
  );
  const passes = ({ title, tasks }: Checklist): ReactNode =>
    tasks.length > 0 && <Section title={title}>{checks(title, tasks)}</Section>;

  const begun = done.length > 0 || fill > 1;
  const inTank =
    saved !== progress && saved?.day === today
      ? saved.done.filter(({ list }) => list === `Fill ${saved.fill}`)
      : [];
  return (
    <>
      {inTank.length > 0 && (
        <Notice
          tone="caution"
          text={`The mix has changed since you checked these off today:\n${inTank.map(({ text }) => text).join('\n')}`}
        />
      )}
      {begun && progress.day !== today && (
        <Notice tone="caution" text={`These checks are from ${formatDay(progress.day)}.`}>
          <Button kind="plain" label="Start a new batch" onPress={clear} />
        </Notice>
      )}
      {passes(spread)}
      {fills > 0 && (
        <Section
          title={
            fills > 1
              ? `Fill ${fill} of ${fills}${fill > tank[0]!.count ? ', a smaller one' : ''}`
              : 'In the tank'
          }
        >
          {checks(`Fill ${fill}`, tank[fill > tank[0]!.count ? 1 : 0]!.tasks)}
          {fills > 1 && (
            <Columns>
              <Button
                label="Previous fill"
                disabled={fill === 1}
                onPress={() => turnTo(fill - 1)}
              />
              <Button
                label={fill < fills ? `Start fill ${fill + 1}` : 'No more fills'}
                disabled={fill === fills}
                onPress={() => turnTo(fill + 1)}
              />
            </Columns>
          )}
        </Section>
      )}
      {passes(readyToSpray)}
      {begun && <Button kind="plain" icon="restart" label="Clear the checks" onPress={clear} />}
    </>
  );
}
