import React, { type ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';
import { yearOf } from '../../utils/base/dates';
import { useToday } from '../../utils/device/useNow';
import { useAppSelector } from '../../utils/store/hooks';
import { selectSeasons } from '../../utils/store/log/seasons';
import { SeasonSection } from './SeasonSection';

export function SeasonsScreen(): ReactElement {
  const today = useToday();
  const seasons = useAppSelector(state => selectSeasons(state, yearOf(today)));
  return (
    <Screen title="Seasons">
      {seasons.map(season => (
        <SeasonSection key={season.id} season={season} today={today} />
      ))}
    </Screen>
  );
}
