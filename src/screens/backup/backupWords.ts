import { treeName } from '../../components/reminders/reminderWords';
import { RECORDS, type RecordType } from '../../types/records';
import type { Tree, TreePhoto } from '../../types/records/tree';
import { deviceDay, formatDay } from '../../utils/base/dates';
import { groupBy } from '../../utils/base/lists';
import { capital, plural } from '../../utils/base/text';
import { MAX_BACKUP_GB, type LeftOut } from '../../utils/storage/backup/writeBackup';
import type { Preview, RestorePreview } from '../../utils/store/backup/preview';
import type { Format } from '../../utils/units/format';

const NOT_SYNCED =
  'This device couldn’t sync just now, so “now” may leave out changes from your other devices.';

function counted(count: number, type: RecordType): string {
  return plural(count, RECORDS[type].label.one, RECORDS[type].label.many);
}

export function countLines({ counts, synced }: Preview, where: string, format: Format): string {
  const lines = counts.map(({ type, incoming, now }) => {
    // "pH" keeps its small p.
    const label = RECORDS[type].label.many.replace(/^[a-z]+\b/, capital);
    return `${label}: ${format.number(incoming)} ${where}, ${format.number(now)} now`;
  });
  return [...lines, ...(synced ? [] : ['', NOT_SYNCED])].join('\n');
}

export function restoreWords({ createdAt }: RestorePreview): string {
  const day = formatDay(deviceDay(Date.parse(createdAt)));
  return `The backup of ${day} replaces your records and settings, on all your devices.`;
}

export function undoWords(preview: Preview, format: Format): string {
  return [
    'Your records and photos go back to how this device had them before the last restore, on all your devices. Anything added or changed since is lost, photos too.',
    countLines(preview, 'then', format),
  ].join('\n\n');
}

/** What is wrong with a file that can still be restored. */
export function flawWords({ orphans, partialPhotos, withoutPicture }: RestorePreview): string[] {
  return [
    ...orphans.map(
      ({ type, target, count }) =>
        `The file is missing the ${RECORDS[target].label.one} for ${counted(count, type)}.`,
    ),
    partialPhotos > 0 &&
      `The picture is damaged for ${counted(partialPhotos, 'treePhoto')}, and will be left out.`,
    withoutPicture > 0 &&
      `The file has no picture for ${counted(withoutPicture, 'treePhoto')}. Pictures already on this device are kept.`,
  ].filter(words => words !== false);
}

/** A line for each tree. `photos` are the newest first. */
function photoLines(photos: readonly TreePhoto[], trees: readonly Tree[]): string[] {
  return [...groupBy(photos, photo => photo.treeId)].map(([treeId, ofTree]) => {
    const tree = trees.find(({ id }) => id === treeId);
    const days = new Set([ofTree.at(-1)!, ofTree[0]!].map(photo => formatDay(photo.takenOn)));
    return `${tree ? treeName(tree) : 'A deleted tree'}: ${plural(ofTree.length, 'photo')}, ${[...days].join(' to ')}`;
  });
}

export function leftOutWords({ missing, overLimit }: LeftOut, trees: readonly Tree[]): string[] {
  return [
    {
      photos: missing,
      why: 'These photos aren’t on this device, so they aren’t in the backup. Back up the device that took them, too.',
    },
    {
      photos: overLimit,
      why: `A backup holds up to ${MAX_BACKUP_GB} GB, so these older photos aren’t in it. Keep an earlier backup that has them.`,
    },
  ]
    .filter(({ photos }) => photos.length > 0)
    .map(({ photos, why }) => [why, ...photoLines(photos, trees)].join('\n'));
}
