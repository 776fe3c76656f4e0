import React, { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Section } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useGo } from '../../components/useGo';
import type { Suggestion } from '../../types/identify';
import { identify } from '../../utils/services/identify';
import { formatFixed } from '../../utils/units/formatNumber';
import { PhotoButtons } from './PhotoButtons';

export function AddTreeScreen(): ReactElement {
  const go = useGo();
  const [suggestions, setSuggestions] = useState<Suggestion[]>([]);
  const send = async (jpeg: string): Promise<void> => {
    const found = await identify(jpeg).catch(() => null);
    setSuggestions(found ?? []);
    if (!found?.length) {
      go.navigate('Species', { because: found ? 'unsure' : 'failed' });
    }
  };
  return (
    <Screen title="Add a tree">
      <Button
        kind="main"
        icon="format-list-bulleted"
        label="Pick from the species list"
        onPress={() => go.navigate('Species')}
      />
      <Section title="Or identify it from a photo">
        <Text>
          The photo is sent to Pl@ntNet, through our server and without its location. Neither keeps
          it. A close-up of a leaf or flower works best.
        </Text>
        <PhotoButtons
          onPhoto={send}
          onDenied={() => go.navigate('Species', { because: 'denied' })}
        />
        <View>
          {suggestions.map(({ species, commonName, confidence }) => (
            <ListRow
              key={species}
              title={commonName}
              detail={`${species} · ${formatFixed(confidence * 100, 0)}% sure`}
              onPress={() =>
                go.navigate('TreeEdit', { species, commonName, confidence: String(confidence) })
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
