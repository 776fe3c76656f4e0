import React, { useState, type ReactElement } from 'react';
import type { Day } from '../../types/records/fields';
import { newYearsDay, yearOf } from '../../utils/base/dates';
import type { Feed } from '../../utils/lawn/year/feeds';
import { likelyDoneOn } from '../../utils/lawn/year/timeline';
import { useAppDispatch } from '../../utils/store/hooks';
import { markDone, markNotDone } from '../../utils/store/year/myYear';
import type { LiveYear } from '../../utils/store/year/plan';
import { DayField } from '../fields/DayField';
import { Button } from '../ui/Button';
import { Columns } from '../ui/Layout';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

/** Asks about the next feed: whether it was made once its day has passed, and if so, when. */
export function MarkDone({ year, feed }: { year: LiveYear; feed: Feed }): ReactElement | null {
  const dispatch = useAppDispatch();
  const [date, setDate] = useState<Day | null>(null);
  const { today } = year.question;
  if (yearOf(feed.date) > yearOf(today)) {
    return null;
  }
  const ask = (): void => setDate(likelyDoneOn(feed, today));
  const close = (): void => setDate(null);
  const valid = date !== null && date >= newYearsDay(today) && date <= today;
  return (
    <>
      {feed.date < today ? (
        <>
          <Text variant="label">Did you put this down?</Text>
          <Columns minWidth={100}>
            <Button label="Yes" icon="check" onPress={ask} />
            <Button label="Not yet" onPress={() => dispatch(markNotDone(feed, year.plan, today))} />
          </Columns>
        </>
      ) : (
        <Button kind="plain" icon="check" label="Mark as done" onPress={ask} />
      )}
      {date !== null && (
        <Sheet
          title="Mark as done"
          onDismiss={close}
          buttons={
            <>
              <Button label="Cancel" onPress={close} />
              <Button
                kind="main"
                label="Save"
                disabled={!valid}
                onPress={() => {
                  close();
                  dispatch(markDone(feed, date, year.zones));
                }}
              />
            </>
          }
        >
          <DayField
            label="When did you put it down?"
            hint="The feeds after it are spaced from this day."
            error={valid ? undefined : 'Pick a day this year, no later than today.'}
            value={date}
            latest={today}
            onChange={setDate}
          />
        </Sheet>
      )}
    </>
  );
}
