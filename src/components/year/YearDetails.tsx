import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import { listOf } from '../../utils/base/text';
import { mixToLink } from '../../utils/drafts/mix/mixLink';
import { conflictsIn } from '../../utils/lawn/year/feeds';
import { useFormat } from '../../utils/store/records/profile';
import { gapsOf, type LiveYear } from '../../utils/store/year/plan';
import { Notices } from '../calculator/Notices';
import { useShare } from '../calculator/useShare';
import { RuleLine } from '../localRules/RuleLine';
import { RuleList } from '../localRules/RuleList';
import { useLocalRules } from '../localRules/useLocalRules';
import { Button } from '../ui/Button';
import { Fold } from '../ui/Fold';
import { Section, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';
import { planLines } from './feedWords';
import { NotMyPlan } from './NotMyPlan';
import { reasonLines } from './planWords';
import { SeasonStrip } from './SeasonStrip';
import { ShoppingSection } from './ShoppingSection';
import { Timeline } from './Timeline';
import { useYearNotices } from './useYearNotices';
import { YearTotals } from './YearTotals';

/** All of a year's plan that scrolls: the feeds, the totals and what to buy. */
export function YearDetails({ year }: { year: LiveYear }): ReactElement {
  const format = useFormat();
  const share = useShare('combined');
  const notices = useYearNotices(year);
  const { plan, question, source, areaSqFt, zones, isMine } = year;
  const { rules } = useLocalRules(zones);
  const notNeeded = plan.unused.filter(({ why }) => why === 'notNeeded').map(({ row }) => row.name);
  return (
    <Stack gap="l">
      {!isMine && <NotMyPlan />}
      <Section title={`Feeds in ${plan.year}`}>
        <Notices notices={notices} />
        <RuleLine conflicts={conflictsIn(plan.feeds, rules)} zones={zones} />
        <SeasonStrip plan={plan} question={question} />
        <Timeline year={year} />
        {plan.feeds.length > 0 && (
          <Text
            variant="small"
            tone="muted"
          >{`Tap a feed to work it out. Its nutrients are per ${format.nutrientBasis}.`}</Text>
        )}
      </Section>
      <YearTotals plan={plan} gaps={gapsOf(year)} />
      {areaSqFt !== null && plan.feeds.length > 0 && (
        <ShoppingSection plan={plan} areaSqFt={areaSqFt} />
      )}
      {notNeeded.length > 0 && (
        <Text variant="small" tone="muted">{`The plan doesn’t need ${listOf(notNeeded)}.`}</Text>
      )}
      <Button
        icon="share-variant"
        label="Share the plan"
        onPress={() =>
          share(
            planLines(year, format),
            mixToLink({ ...source.draft, grass: question.grass.id }, areaSqFt, null),
          )
        }
      />
      <View>
        <Fold title="Why these dates">
          {reasonLines(year, format).map(line => (
            <Text key={line}>{line}</Text>
          ))}
        </Fold>
        {rules.length > 0 && (
          <Fold title="Local rules" summary={listOf([...new Set(rules.map(({ place }) => place))])}>
            <RuleList rules={rules} zones={zones} />
          </Fold>
        )}
      </View>
    </Stack>
  );
}
