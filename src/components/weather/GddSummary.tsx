import React, { useMemo, type ReactElement } from 'react';
import { gddOf } from '../../utils/lawn/weather/gdd';
import { useWeather } from '../../utils/store/weather/useWeather';
import { useFormat } from '../../utils/store/records/profile';
import { ListRow } from '../ui/ListRow';
import { useNavigate } from '../useNavigate';
import { gddTotal, stageSentence } from './gddWords';

/** The year's growing degree days and their pressure stage. */
export function GddSummary(): ReactElement {
  const { weather, now } = useWeather();
  const format = useFormat();
  const navigation = useNavigate();
  const gdd = useMemo(() => weather && gddOf(weather, now), [weather, now]);
  return (
    <ListRow
      icon="sprout"
      title={gdd ? `${gddTotal(gdd, format)} since January 1` : 'Growing degree days'}
      detail={gdd ? stageSentence(gdd, format) : 'They are worked out once there is weather.'}
      onPress={() => navigation.navigate('Gdd')}
    />
  );
}
