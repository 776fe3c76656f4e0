import React, { useState, type ReactElement } from 'react';
import { TextField } from '../../components/fields/TextField';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { ListScreen } from '../../components/ui/ListScreen';
import { Notice } from '../../components/ui/Notice';
import { useNavigate } from '../../components/useNavigate';
import type { ScreenProps } from '../../types/routes';
import { searchIn } from '../../utils/base/search';
import { isListed, SPECIES } from '../../utils/lawn/trees/species';

const REASONS = {
  unsure: 'The photo wasn’t clear enough to be sure. Pick the species here.',
  failed: 'Photo identification isn’t available. Pick the species here.',
  denied: 'The app may not use the camera or photos. Pick the species here.',
};

const search = searchIn(SPECIES, ({ commonName, species }) => `${commonName} ${species}`);

export function SpeciesScreen({ route }: ScreenProps<'Species'>): ReactElement {
  const navigation = useNavigate();
  const [query, setQuery] = useState('');
  const name = query.trim();
  const reason = Object.entries(REASONS).find(
    ([because]) => because === route.params?.because,
  )?.[1];
  return (
    <ListScreen
      title="Pick the species"
      header={
        <>
          {reason && <Notice tone="water" text={reason} />}
          <TextField label="Search" autoCorrect={false} value={query} onChange={setQuery} />
          {name !== '' && !isListed(name) && (
            <Button
              icon="plus"
              label={`Add “${name}”`}
              onPress={() => navigation.navigate('TreeEdit', { species: name, commonName: name })}
            />
          )}
        </>
      }
      items={search(query)}
      keyOf={({ species }) => species}
      renderRow={({ species, commonName }) => (
        <ListRow
          title={commonName}
          detail={species}
          onPress={() => navigation.navigate('TreeEdit', { species, commonName })}
        />
      )}
      empty={
        <EmptyState
          icon="magnify"
          title="Not in the list"
          text="You can still add it under that name."
        />
      }
    />
  );
}
