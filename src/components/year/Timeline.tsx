import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import type { Day } from '../../types/records/fields';
import { capital } from '../../utils/base/text';
import type { Feed } from '../../utils/lawn/year/feeds';
import type { PastFeed } from '../../utils/lawn/year/history';
import { timelineOf } from '../../utils/lawn/year/timeline';
import { useAppDispatch } from '../../utils/store/hooks';
import { useFormat } from '../../utils/store/records/profile';
import { unmarkDone } from '../../utils/store/year/myYear';
import type { LiveYear } from '../../utils/store/year/plan';
import { IconButton } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { shape, space, themedStyles } from '../ui/theme';
import { FeedBadge } from './FeedBadge';
import { dateWords, deliveredWords, distanceWords, instructionWords } from './feedWords';
import { MarkDone } from './MarkDone';
import { useOpenFeed } from './useYear';

const BADGE = 30;

function Planned({ year, feed }: { year: LiveYear; feed: Feed }): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const open = useOpenFeed();
  const { today } = year.question;
  const words = (
    <View style={styles.words}>
      <View style={styles.when}>
        <Text variant="heading">{capital(dateWords(feed.date, today))}</Text>
        <Text variant="small" tone={feed.date < today ? 'caution' : 'muted'}>
          {distanceWords(feed.date, today)}
        </Text>
      </View>
      {feed.portions.map(portion => (
        <Text key={portion.row.id}>{instructionWords(portion, year.areaSqFt, format)}</Text>
      ))}
      <Text variant="small" tone="muted">
        {deliveredWords(feed, format)}
      </Text>
    </View>
  );
  // A feed whose day has passed may no longer suit the season. It opens once it has a new date.
  return feed.date < today ? (
    <View style={styles.entry}>{words}</View>
  ) : (
    <Tappable onPress={() => open(year, feed)} style={styles.entry}>
      {words}
      <Icon name="chevron-right" tone="action" size={26} />
    </Tappable>
  );
}

function Done({ feed, today }: { feed: PastFeed; today: Day }): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const date = dateWords(feed.date, today);
  const marked = feed.markedOn.length > 0;
  return (
    <View style={styles.entry}>
      <View style={styles.words}>
        <Text variant="heading" tone="muted">{`${marked ? 'Done' : 'Logged'} ${date}`}</Text>
        <Text variant="small" tone="muted">
          {deliveredWords(feed, format)}
        </Text>
      </View>
      {marked && (
        <IconButton
          icon="undo"
          label={`Undo the feed done ${date}`}
          onPress={() => dispatch(unmarkDone(feed))}
        />
      )}
    </View>
  );
}

/** What the lawn has had this year and what is to come. Each feed to come opens as a calculation. */
export function Timeline({ year }: { year: LiveYear }): ReactElement {
  const styles = useStyles();
  const stops = timelineOf(year.plan);
  return (
    <View role="list" aria-label="Feeds">
      {stops.map((stop, index) => (
        <View key={index} role="listitem" style={styles.stop}>
          <View style={styles.rail}>
            <FeedBadge stop={stop} size={BADGE} />
            {index < stops.length - 1 && <View style={styles.track} />}
          </View>
          <View style={[styles.body, index < stops.length - 1 && styles.spaced]}>
            {stop.state === 'done' ? (
              <Done feed={stop.feed} today={year.question.today} />
            ) : (
              <Planned year={year} feed={stop.feed} />
            )}
            {stop.state === 'next' && year.isMine && <MarkDone year={year} feed={stop.feed} />}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  stop: { flexDirection: 'row', gap: space.m },
  rail: { alignItems: 'center' },
  track: { flex: 1, width: shape.edge, backgroundColor: colors.edge },
  body: { flex: 1, gap: space.xs, paddingTop: 2 },
  spaced: { paddingBottom: space.l },
  entry: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, gap: 2 },
  when: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.s },
}));
