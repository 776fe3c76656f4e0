import React, { type ReactElement } from 'react';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { ListScreen } from '../../components/ui/ListScreen';
import { treeName } from '../../components/reminders/reminderWords';
import { useNavigate } from '../../components/useNavigate';
import { byName } from '../../utils/base/search';
import { useRecords } from '../../utils/store/records/selectors';

export function TreesScreen(): ReactElement {
  const navigation = useNavigate();
  const trees = useRecords('tree');
  return (
    <ListScreen
      title="Trees"
      items={trees.map(tree => ({ ...tree, name: treeName(tree) })).sort(byName)}
      keyOf={tree => tree.id}
      renderRow={tree => (
        <ListRow
          icon="tree"
          title={tree.name}
          detail={tree.nickname ? tree.commonName : tree.species}
          onPress={() => navigation.navigate('TreeDetail', { id: tree.id })}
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
        <Button
          kind="main"
          icon="plus"
          label="Add a tree"
          onPress={() => navigation.navigate('AddTree')}
        />
      }
    />
  );
}
