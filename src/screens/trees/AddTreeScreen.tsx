import React, { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Section } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useNavigate } from '../../components/useNavigate';
import type { Suggestion } from '../../types/identify';
import { identify } from '../../utils/api/identify';
import { useFormat } from '../../utils/store/records/profile';
import { PhotoButtons } from './PhotoButtons';

export function AddTreeScreen(): ReactElement {
  const format = useFormat();
  const navigation = useNavigate();
  const [suggestions, setSuggestions] = useState<Suggestion[]>();
  const send = async (jpeg: string): Promise<void> => {
    setSuggestions(undefined);
    const found = await identify(jpeg).catch(() => null);
    setSuggestions(found ?? []);
    // By the time a slow answer comes, the user may be in the middle of another screen.
    if (!found?.length && navigation.isFocused()) {
      navigation.navigate('Species', { because: found ? 'unsure' : 'failed' });
    }
  };
  return (
    <Screen title="Add a tree">
      <Button
        kind="main"
        icon="format-list-bulleted"
        label="Pick from the species list"
        onPress={() => navigation.navigate('Species')}
      />
      <Section title="Or identify it from a photo">
        <Text>
          The photo is sent to Pl@ntNet, through our server and without its location. Neither keeps
          it. A close-up of a leaf or flower works best.
        </Text>
        <PhotoButtons
          onPhoto={send}
          onDenied={() => navigation.navigate('Species', { because: 'denied' })}
        />
        {suggestions?.length === 0 && (
          <Text tone="muted">
            That photo wasn’t identified. Try another, or pick from the list.
          </Text>
        )}
        <View>
          {suggestions?.map(({ species, commonName, confidence }) => (
            <ListRow
              key={species}
              title={commonName}
              detail={`${species} · ${format.fixed(confidence * 100, 0)}% sure`}
              onPress={() =>
                navigation.navigate('TreeEdit', {
                  species,
                  commonName,
                  confidence: String(confidence),
                })
              }
            />
          ))}
        </View>
        <Text variant="small" tone="muted">
          Identification is based on the Pl@ntNet recognition API, my.plantnet.org.
        </Text>
      </Section>
    </Screen>
  );
}
