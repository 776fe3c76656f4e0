import backup from '../../../test/fixtures/v1/backup.json';
import device from '../../../test/fixtures/v1/device.json';
import { memoryStorage } from '../../../test/memoryStorage';
import { checkRecord } from '../../types/records/check';
import { DeviceRecords } from './DeviceRecords';
import { changesIn } from './updates';

const dataOf = (changes, type) =>
  changes.filter(change => change.type === type).map(({ data }) => data);

test('a version 1 device store opens whole, with its unsent work', async () => {
  const deviceRecords = await DeviceRecords.open(
    memoryStorage(device),
    Object.keys(device)[0].split('/')[0],
  );
  const records = changesIn(deviceRecords.tables);
  expect(records.map(({ type, data }) => checkRecord(type, data).fields)).toEqual(
    Array(14).fill(undefined),
  );
  expect(dataOf(records, 'product')).toMatchObject(backup.records.product);
  expect([...deviceRecords.tables.zone.values()].filter(stored => stored.unsent)).toMatchObject([
    { data: { name: 'Not yet sent' } },
  ]);
});
