import React, { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { SavedMix } from '../../types/records/savedMix';
import { byName } from '../../utils/base/search';
import { useProfile } from '../../utils/store/records/profile';
import { useRecords } from '../../utils/store/records/selectors';
import { useRemove } from '../form/useRemove';
import { Button, IconButton } from '../ui/Button';
import { Fold } from '../ui/Fold';
import { ListRow } from '../ui/ListRow';
import { useAttempt } from '../ui/Toast';
import { namesOf } from './logWords';
import { SaveMixSheet } from './SaveMixSheet';

interface Props {
  /** The present mix, as its link's query. Null while there is nothing to save. */
  query: string | null;
  onOpen(query: string): void;
}

/** Saves the present mix under a name, and lists, opens and deletes the saved ones. */
export function SavedMixes({ query, onOpen }: Props): ReactNode {
  const signedIn = useProfile() !== undefined;
  const remove = useRemove();
  const attempt = useAttempt();
  const mixes = [...useRecords('savedMix')].sort(byName);
  const [naming, setNaming] = useState(false);
  const askToDelete = (data: SavedMix): Promise<boolean> =>
    attempt(() => remove(data.name, 'Its products and logs stay.', { type: 'savedMix', data }));
  if (!signedIn || (query === null && mixes.length === 0)) {
    return null;
  }
  return (
    <Fold title="Saved mixes" summary={namesOf(mixes) || 'Save this one to use again'}>
      <View>
        {mixes.map(mix => (
          <ListRow
            key={mix.id}
            title={mix.name}
            detail={mix.query === query ? 'Open now' : undefined}
            onPress={() => onOpen(mix.query)}
            trailing={
              <IconButton
                icon="delete-outline"
                label={`Delete ${mix.name}`}
                onPress={() => askToDelete(mix)}
              />
            }
          />
        ))}
      </View>
      {query !== null && (
        <Button icon="plus" label="Save this mix" onPress={() => setNaming(true)} />
      )}
      {query !== null && naming && <SaveMixSheet query={query} onClose={() => setNaming(false)} />}
    </Fold>
  );
}
