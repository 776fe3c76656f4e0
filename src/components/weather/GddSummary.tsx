import React, { type ReactElement } from 'react';
import { gddOf } from '../../utils/lawn/weather/gdd';
import { useFormat } from '../../utils/store/records/profile';
import { useWeather } from '../../utils/store/weather/useWeather';
import { ListRow } from '../ui/ListRow';
import { useNavigate } from '../useNavigate';
import { gddTotal, stageSentence } from './gddWords';

/** The year's growing degree days and their pressure stage. */
export function GddSummary(): ReactElement {
  const { weather, now } = useWeather();
  const format = useFormat();
  const navigation = useNavigate();
  const gdd = weather && gddOf(weather, now);
  return (
    <ListRow
      icon="sprout"
      title={gdd ? `${gddTotal(gdd, format)} since January 1` : 'Growing degree days'}
      detail={`Growing degree days add up the year’s warmth. ${gdd ? stageSentence(gdd, format) : ''}`}
      onPress={() => navigation.navigate('Gdd')}
    />
  );
}
