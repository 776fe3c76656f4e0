import React, { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useRemove } from '../../components/form/useRemove';
import { namesOf } from '../../components/log/logWords';
import { Button, IconButton } from '../../components/ui/Button';
import { Fold } from '../../components/ui/Fold';
import { ListRow } from '../../components/ui/ListRow';
import { useAttempt } from '../../components/ui/Toast';
import type { SavedMix } from '../../types/records/savedMix';
import { byName } from '../../utils/base/search';
import { mixFromLink, mixToLink } from '../../utils/drafts/mix/mixLink';
import { paramsOf, queryOf } from '../../utils/product/linkValues';
import { nameOf } from '../../utils/product/readProduct';
import { openLink } from '../../utils/store/calculator/open';
import { shownMix } from '../../utils/store/calculator/worksheets';
import { useAppDispatch, useAppSelector } from '../../utils/store/hooks';
import { useProfile } from '../../utils/store/records/profile';
import { useRecords } from '../../utils/store/records/selectors';
import { SaveMixSheet } from './SaveMixSheet';

function MixList({ mixes, canSave }: { mixes: SavedMix[]; canSave: boolean }): ReactElement {
  const dispatch = useAppDispatch();
  const remove = useRemove();
  const attempt = useAttempt();
  const query = queryOf(mixToLink(useAppSelector(shownMix.select), null, null));
  const [naming, setNaming] = useState(false);
  const open = (mix: SavedMix): void =>
    void dispatch(openLink(own => mixFromLink(paramsOf(mix.query), own), 'saved'));
  const askToDelete = (data: SavedMix): Promise<boolean> =>
    attempt(() => remove(data.name, 'Its products and logs stay.', { type: 'savedMix', data }));
  return (
    <>
      <View>
        {mixes.map(mix => (
          <ListRow
            key={mix.id}
            title={mix.name}
            detail={mix.query === query ? 'Open now' : undefined}
            onPress={() => open(mix)}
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
      {canSave && <Button icon="plus" label="Save this mix" onPress={() => setNaming(true)} />}
      {naming && <SaveMixSheet query={query} onClose={() => setNaming(false)} />}
    </>
  );
}

/** Saves the present mix under a name, and lists, opens and deletes the saved ones. */
export function SavedMixes(): ReactNode {
  const signedIn = useProfile() !== undefined;
  const mixes = [...useRecords('savedMix')].sort(byName);
  const canSave = useAppSelector(state =>
    shownMix.select(state).rows.some(row => nameOf(row) !== '' || row.rate.typed !== ''),
  );
  return (
    signedIn &&
    (canSave || mixes.length > 0) && (
      <Fold title="Saved mixes" summary={namesOf(mixes) || 'Save this one to use again'}>
        <MixList mixes={mixes} canSave={canSave} />
      </Fold>
    )
  );
}
