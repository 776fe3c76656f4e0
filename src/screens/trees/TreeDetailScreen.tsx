import React, { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReminderRow } from '../../components/reminders/ReminderRow';
import { treeName } from '../../components/reminders/reminderWords';
import { Button, IconButton } from '../../components/ui/Button';
import { Section } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { ListScreen } from '../../components/ui/ListScreen';
import { NotFound } from '../../components/ui/NotFound';
import { Text } from '../../components/ui/Text';
import { space } from '../../components/ui/theme';
import { useToast } from '../../components/ui/Toast';
import { useNavigate } from '../../components/useNavigate';
import type { Tree, TreeCareLog, TreePhoto } from '../../types/records/tree';
import type { ScreenProps } from '../../types/routes';
import { formatDay } from '../../utils/base/dates';
import { newId } from '../../utils/base/ids';
import { newestFirst } from '../../utils/base/lists';
import { dotted } from '../../utils/base/text';
import { savePhoto } from '../../utils/device/files';
import { useToday } from '../../utils/device/useNow';
import { useAppSelector } from '../../utils/store/hooks';
import { selectReminders } from '../../utils/store/log/reminders';
import { useFormat } from '../../utils/store/records/profile';
import { useRecord, useRecords } from '../../utils/store/records/selectors';
import { useWrite } from '../../utils/store/records/write';
import { useAccountId } from '../../utils/store/session/selectors';
import { careTitle } from './careWords';
import { Photo } from './Photo';
import { PhotoButtons } from './PhotoButtons';

type Entry = TreeCareLog | (TreePhoto & { date: string });

function Summary({ tree }: { tree: Tree }): ReactElement {
  const write = useWrite();
  const toast = useToast();
  const today = useToday();
  const accountId = useAccountId()!;
  const due = useAppSelector(selectReminders).filter(one => one.targetId === tree.id);
  const addPhoto = async (jpeg: string): Promise<void> => {
    const id = newId();
    const storagePath = `photos/${id}.jpg`;
    await savePhoto(accountId, storagePath, jpeg);
    await write({
      type: 'treePhoto',
      data: { id, treeId: tree.id, takenOn: today, storagePath, caption: null },
    });
  };
  return (
    <>
      <Text tone="muted">
        {dotted([
          tree.commonName,
          tree.species,
          tree.plantedOn && `planted ${formatDay(tree.plantedOn)}`,
        ])}
      </Text>
      <Section title="Reminders">
        {due.length === 0 && (
          <Text tone="muted">Log a watering, feed or pruning, and the next one appears here.</Text>
        )}
        <View>
          {due.map(one => (
            <ReminderRow key={one.id} due={one} today={today} />
          ))}
        </View>
      </Section>
      <Section title="Care log and photo journal">
        <PhotoButtons
          onPhoto={addPhoto}
          onDenied={() => toast('Allow the camera or photos in the phone’s settings to add one.')}
        />
      </Section>
    </>
  );
}

function EntryRow({ entry }: { entry: Entry }): ReactElement {
  const navigation = useNavigate();
  const format = useFormat();
  const { id, treeId, date } = entry;
  return 'storagePath' in entry ? (
    <View style={styles.photo}>
      <Photo photo={entry} />
      <ListRow
        title={entry.caption ?? 'Photo'}
        detail={formatDay(date)}
        onPress={() => navigation.navigate('PhotoEdit', { id })}
      />
    </View>
  ) : (
    <ListRow
      title={careTitle(entry, format)}
      detail={dotted([formatDay(date), entry.notes])}
      onPress={() => navigation.navigate('CareEdit', { treeId, id })}
    />
  );
}

export function TreeDetailScreen({ route }: ScreenProps<'TreeDetail'>): ReactElement {
  const navigation = useNavigate();
  const { id } = route.params;
  const tree = useRecord('tree', id);
  const logs = useRecords('treeCareLog');
  const photos = useRecords('treePhoto');
  const entries = newestFirst<Entry>(
    [...logs, ...photos.map(photo => ({ ...photo, date: photo.takenOn }))].filter(
      entry => entry.treeId === id,
    ),
  );
  return tree ? (
    <ListScreen
      title={treeName(tree)}
      actions={
        <IconButton
          icon="pencil"
          label="Edit tree"
          tone="onEnamel"
          onPress={() => navigation.navigate('TreeEdit', { id })}
        />
      }
      header={<Summary tree={tree} />}
      items={entries}
      keyOf={entry => entry.id}
      renderRow={entry => <EntryRow entry={entry} />}
      empty={
        <Text tone="muted" style={styles.photo}>
          Nothing yet. Log some care, or add a photo to follow its growth.
        </Text>
      }
      footer={
        <Button
          kind="main"
          icon="plus"
          label="Log care"
          onPress={() => navigation.navigate('CareEdit', { treeId: id })}
        />
      }
    />
  ) : (
    <NotFound title="Tree" />
  );
}

const styles = StyleSheet.create({ photo: { paddingTop: space.m } });
