import React, { useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { TextField } from '../../components/fields/TextField';
import { ListRow } from '../../components/ui/ListRow';
import { ListScreen } from '../../components/ui/ListScreen';
import { Notice } from '../../components/ui/Notice';
import { useAfterPaint } from '../../components/afterPaint';
import { useNavigate } from '../../components/useNavigate';
import type { ScreenProps } from '../../types/routes';
import { SPECIES } from '../../utils/lawn/trees/species';
import { searchIn } from '../../utils/base/search';

const REASONS = {
  unsure: 'The photo wasn’t clear enough to be sure. Pick the species here.',
  failed: 'Photo identification isn’t available. Pick the species here.',
  denied: 'The app may not use the camera or photos. Pick the species here.',
};

const search = searchIn(SPECIES, ({ commonName, species }) => `${commonName} ${species}`);

export function SpeciesScreen({ route }: ScreenProps<'Species'>): ReactElement {
  const navigation = useNavigate();
  const [query, setQuery] = useState('');
  const sought = useAfterPaint(query);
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
        </>
      }
      items={useMemo(() => search(sought), [sought])}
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
        >
          <Button
            label={`Add “${sought.trim()}”`}
            onPress={() =>
              navigation.navigate('TreeEdit', { species: sought.trim(), commonName: sought.trim() })
            }
          />
        </EmptyState>
      }
    />
  );
}
