import calculationsV1 from '../../../test/fixtures/v1/calculations.json';
import deviceV1 from '../../../test/fixtures/v1/device.json';
import deviceV2 from '../../../test/fixtures/v2/device.json';
import { memoryStorage } from '../../../test/memoryStorage';
import { checkRecord } from '../../types/records/check';
import { DeviceRecords } from './DeviceRecords';
import { changesIn } from './updates';

test.each([
  ['v1/device.json', deviceV1, 14, ['Not yet sent']],
  ['v1/calculations.json', calculationsV1, 4, ['Front yard']],
  ['v2/device.json', deviceV2, 21, ['Not yet sent', 'Back']],
])('%s opens whole, with its unsent work', async (_, fixture, count, unsentZones) => {
  const [accountId] = Object.keys(fixture)[0].split('/');
  const { tables } = await DeviceRecords.open(memoryStorage(fixture), accountId);
  const saved = Object.entries(fixture)
    .filter(([key]) => key.startsWith(`${accountId}/1/`))
    .flatMap(([, page]) => JSON.parse(page).map(({ data }) => ({ data })));

  expect(saved).toHaveLength(count);
  expect(changesIn(tables).map(({ type, data }) => checkRecord(type, data))).toMatchObject(saved);
  expect(
    [...tables.zone.values()]
      .filter(({ unsent }) => unsent?.[0].writeId)
      .map(({ data }) => data.name),
  ).toEqual(unsentZones);
});
