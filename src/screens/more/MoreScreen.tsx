import React, { useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { useNavigate } from '../../components/useNavigate';
import { dotted } from '../../utils/base/text';
import { useProAccess } from '../../utils/store/billing/proAccess';
import { ProScreens } from './ProScreens';

const ROWS = [
  ['Zones', 'Zones', 'The parts of your lawn and their sizes', 'vector-square'],
  ['Year', 'Feeding plan', 'A year of feeds from a soil test', 'calendar-month'],
  ['Products', 'Product Library', 'Your bags and bottles', 'sack'],
  ['SoilPh', 'Soil pH', 'Readings and their trend', 'test-tube'],
  ['Trees', 'Trees', 'Care log, reminders and photos', 'tree'],
  ['Tools', 'Tools', 'Measure and convert areas, and test your equipment', 'tools'],
  ['Seasons', 'Seasons', 'Close a year and export it', 'calendar-check'],
  ['Backup', 'Backup', 'Save or restore everything', 'archive-arrow-down'],
  ['Settings', 'Settings', 'ZIP code, units and account', 'cog'],
] as const satisfies [route: string, title: string, detail: string, icon: IconName][];

export function MoreScreen(): ReactElement {
  const navigation = useNavigate();
  const proScreens = useContext(ProScreens);
  const locked = useProAccess() === 'locked';
  return (
    <Screen title="More">
      <View>
        {ROWS.map(([name, title, detail, icon]) => (
          <ListRow
            key={name}
            title={title}
            detail={dotted([locked && proScreens.includes(name) && 'Pro', detail])}
            icon={icon}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </View>
    </Screen>
  );
}
