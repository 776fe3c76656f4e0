import React, { type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Stack } from './Layout';
import { LapsedNotice } from '../ReadOnly';
import { Screen } from './Screen';
import { shape, space } from './theme';

interface Props<Item> extends Pick<ComponentProps<typeof Screen>, 'title' | 'actions' | 'footer'> {
  /** Above the list, scrolling with it: a search field or filters. */
  header?: ReactNode;
  items: readonly Item[];
  keyOf(item: Item, index: number): string;
  renderRow(item: Item): ReactElement;
  empty: ReactElement;
}

/** A screen whose list can be long, so only what is near the view is drawn. */
export function ListScreen<Item>({
  header,
  items,
  keyOf,
  renderRow,
  empty,
  ...screen
}: Props<Item>): ReactElement {
  return (
    <Screen {...screen} scroll={false}>
      <FlatList
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={
          <Stack>
            <LapsedNotice />
            {header}
          </Stack>
        }
        ListEmptyComponent={empty}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        windowSize={5}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { width: '100%', maxWidth: shape.column, alignSelf: 'center', padding: space.l },
});
