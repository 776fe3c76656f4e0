import React, { useMemo, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { ListScreen } from '../../components/ListScreen';
import { treeName } from '../../components/reminders/reminderWords';
import { useGo } from '../../components/useGo';
import { byName } from '../../utils/services/search';
import { useRecords } from '../../utils/store/records';

export function TreesScreen(): ReactElement {
  const go = useGo();
  const trees = useRecords('tree');
  return (
    <ListScreen
      title="Trees"
      items={useMemo(
        () => trees.map(tree => ({ ...tree, name: treeName(tree) })).sort(byName),
        [trees],
      )}
      keyOf={tree => tree.id}
      renderRow={tree => (
        <ListRow
          icon="tree"
          title={tree.name}
          detail={tree.nickname ? tree.commonName : tree.species}
          onPress={() => go.navigate('TreeDetail', { id: tree.id })}
        />
      )}
      empty={
        <EmptyState
          icon="tree"
          title="No trees yet"
          text="Add a tree or shrub to keep its care log, reminders and photos."
        />
      }
      footer={
        <Button kind="main" icon="plus" label="Add a tree" onPress={() => go.navigate('AddTree')} />
      }
    />
  );
}
