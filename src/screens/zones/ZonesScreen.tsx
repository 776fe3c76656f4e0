import React, { type ReactElement } from 'react';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { ListScreen } from '../../components/ui/ListScreen';
import { useNavigate } from '../../components/useNavigate';
import { plantingWord } from '../../components/weather/newGrassWords';
import { dotted } from '../../utils/base/text';
import { useAppSelector } from '../../utils/store/hooks';
import { selectZones } from '../../utils/store/records/productsAndZones';
import { useFormat } from '../../utils/store/records/profile';

export function ZonesScreen(): ReactElement {
  const navigation = useNavigate();
  const format = useFormat();
  return (
    <ListScreen
      title="Zones"
      items={useAppSelector(selectZones)}
      keyOf={zone => zone.id}
      renderRow={({ id, name, areaSqFt, grassType, planting, archived }) => (
        <ListRow
          title={name}
          detail={dotted([
            archived && 'Archived',
            format.area(areaSqFt),
            grassType,
            planting && plantingWord(planting),
          ])}
          onPress={() => navigation.navigate('ZoneEdit', { id })}
        />
      )}
      empty={
        <EmptyState
          icon="vector-square"
          title="No zones yet"
          text="Add the whole lawn, or each part that you feed or water on its own."
        />
      }
      footer={
        <Button
          kind="main"
          icon="plus"
          label="Add a zone"
          onPress={() => navigation.navigate('ZoneEdit')}
        />
      }
    />
  );
}
