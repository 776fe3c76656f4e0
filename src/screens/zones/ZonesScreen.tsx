import React, { type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { ListScreen } from '../../components/ListScreen';
import { useGo } from '../../components/useGo';
import { selectZones } from '../../utils/store/named';
import { useFormat } from '../../utils/store/profile';
import { useAppSelector } from '../../utils/store/store';
import { dotted } from '../../utils/units/words';

export function ZonesScreen(): ReactElement {
  const go = useGo();
  const format = useFormat();
  return (
    <ListScreen
      title="Zones"
      items={useAppSelector(selectZones)}
      keyOf={zone => zone.id}
      renderRow={({ id, name, areaSqFt, grassType, archived }) => (
        <ListRow
          title={name}
          detail={dotted([archived && 'Archived', format.area(areaSqFt), grassType])}
          onPress={() => go.navigate('ZoneEdit', { id })}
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
          onPress={() => go.navigate('ZoneEdit')}
        />
      }
    />
  );
}
