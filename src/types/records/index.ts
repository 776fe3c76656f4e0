import type * as z from 'zod';
import { NUTRIENTS } from '../nutrients';
import { applicationSchema } from './application';
import { calibrationSchema } from './calibration';
import { defineRecord, fieldsBut, type RecordDescription, type Referable } from './description';
import { ENTITLEMENT_ID, entitlementSchema, mergeEntitlements } from './entitlement';
import { phReadingSchema } from './phReading';
import { productSchema } from './product';
import { profileSchema } from './profile';
import { reminderSchema } from './reminder';
import { savedMixSchema } from './savedMix';
import { seasonSchema } from './season';
import { spreaderSettingSchema } from './spreaderSetting';
import { treeCareLogSchema, treePhotoSchema, treeSchema } from './tree';
import { wateringSchema } from './watering';
import { zoneSchema } from './zone';

/** Each record type, described once for the forms, the device's storage, the server and backups. */
export const RECORDS = {
  profile: defineRecord(profileSchema, {
    label: { one: 'profile', many: 'profiles' },
    fieldLabels: {
      zip: 'ZIP code',
      lat: 'Latitude',
      lon: 'Longitude',
      units: 'Units',
      wateringDays: 'Watering days',
      wateringDates: 'Odd or even dates',
      away: 'Days away',
      wateringMethod: 'Watering method',
      sprayerGalPer1k: 'Your sprayer’s water rate',
    },
    pro: false,
    sinceBackup: 1,
    onlyId: accountId => accountId,
    together: [['zip', 'lat', 'lon']],
  }),
  entitlement: defineRecord(entitlementSchema, {
    label: { one: 'Pro plan', many: 'Pro plans' },
    fieldLabels: { trialStartedAt: 'Start of the trial', proUntil: 'End of Pro' },
    pro: false,
    sinceBackup: null,
    onlyId: () => ENTITLEMENT_ID,
    merge: mergeEntitlements,
  }),
  zone: defineRecord(zoneSchema, {
    label: { one: 'zone', many: 'zones' },
    fieldLabels: {
      name: 'Name',
      areaSqFt: 'Area',
      grassType: 'Grass',
      soil: 'Soil',
      sprinkler: 'Kind of sprinkler',
      timer: 'Sprinkler timer',
      planting: 'New seed or sod',
    },
    pro: false,
    sinceBackup: 1,
  }),
  product: defineRecord(productSchema, {
    label: { one: 'product', many: 'products' },
    fieldLabels: {
      name: 'Name',
      category: 'Category',
      form: 'How it goes on',
      n: 'N',
      p: 'P',
      k: 'K',
      fe: 'Iron (Fe)',
      s: 'Sulfur (S)',
      ccePct: 'Lime’s CCE',
      slowNPct: 'Slow-release N',
      bagSize: 'Size',
      price: 'Price',
      densityLbPerGal: 'Density',
      defaultRatePer1k: 'Label rate',
      ratePerGal: 'Label rate',
      yearlyMaxPer1k: 'Most in a year',
      coversSqFt: 'It covers',
      reapplyDays: 'Days between applications',
      notes: 'Notes',
    },
    pro: true,
    sinceBackup: 1,
    together: [
      [...NUTRIENTS, 'slowNPct'],
      ['ingredients', 'holdsNone'],
      ['form', 'dry', 'bagSize', 'bagUnit', 'coversSqFt'],
      ['form', 'dry', 'defaultRatePer1k', 'ratePerGal', 'yearlyMaxPer1k', 'rateUnit'],
      ['form', 'dry', 'densityLbPerGal'],
    ],
  }),
  application: defineRecord(applicationSchema, {
    label: { one: 'log entry', many: 'log entries' },
    fieldLabels: {
      productId: 'Product',
      zoneId: 'Zone',
      date: 'Date',
      amount: 'Amount used',
      areaSqFt: 'Area treated',
      notes: 'Notes',
    },
    pro: true,
    sinceBackup: 1,
    refersTo: { product: log => log.productId, zone: log => log.zoneId },
    // The nutrients were worked out from the product, the amount and the zone's area.
    together: [
      fieldsBut(applicationSchema, ['id', 'date', 'seasonId', 'loggedAt', 'notes', 'mixId']),
      ['date', 'seasonId'],
    ],
  }),
  reminder: defineRecord(reminderSchema, {
    label: { one: 'dismissed reminder', many: 'dismissed reminders' },
    fieldLabels: { dueDate: 'Due date' },
    pro: true,
    sinceBackup: 1,
    together: 'all',
  }),
  phReading: defineRecord(phReadingSchema, {
    label: { one: 'pH reading', many: 'pH readings' },
    fieldLabels: { zoneId: 'Zone', date: 'Date', ph: 'pH', notes: 'Notes' },
    pro: true,
    sinceBackup: 1,
    refersTo: { zone: reading => reading.zoneId },
  }),
  tree: defineRecord(treeSchema, {
    label: { one: 'tree', many: 'trees' },
    fieldLabels: {
      species: 'Species',
      commonName: 'Common name',
      nickname: 'Nickname',
      plantedOn: 'Planted on',
      careDays: 'Reminders',
    },
    pro: true,
    sinceBackup: 1,
    together: [['idSource', 'idConfidence']],
    nested: ['careDays'],
  }),
  treeCareLog: defineRecord(treeCareLogSchema, {
    label: { one: 'tree care entry', many: 'tree care entries' },
    fieldLabels: { treeId: 'Tree', date: 'Date', value: 'Amount or pH', notes: 'Notes' },
    pro: true,
    sinceBackup: 1,
    refersTo: { tree: log => log.treeId },
    together: [['type', 'value']],
  }),
  treePhoto: defineRecord(treePhotoSchema, {
    label: { one: 'tree photo', many: 'tree photos' },
    fieldLabels: { treeId: 'Tree', takenOn: 'Taken on', caption: 'Caption' },
    pro: true,
    sinceBackup: 1,
    refersTo: { tree: photo => photo.treeId },
  }),
  season: defineRecord(seasonSchema, {
    label: { one: 'closed season', many: 'closed seasons' },
    fieldLabels: { year: 'Year', snapshotJson: 'Totals' },
    pro: true,
    sinceBackup: 1,
    together: 'all',
  }),
  calibration: defineRecord(calibrationSchema, {
    label: { one: 'sprinkler test', many: 'sprinkler tests' },
    fieldLabels: {
      zoneId: 'Zone',
      date: 'Date',
      canDepthsIn: 'Depth in the cans',
      minutes: 'Run time',
      rateInPerHr: 'Sprinkler rate',
    },
    pro: false,
    sinceBackup: 1,
    refersTo: { zone: test => test.zoneId },
    together: [['canDepthsIn', 'minutes', 'rateInPerHr', 'uniformityPct']],
  }),
  watering: defineRecord(wateringSchema, {
    label: { one: 'watering entry', many: 'watering entries' },
    fieldLabels: {
      zoneId: 'Zone',
      date: 'Date',
      inches: 'Depth',
      minutes: 'Run time',
      from: 'First day',
    },
    pro: false,
    sinceBackup: 1,
    refersTo: { zone: entry => entry.zoneId },
    together: 'all',
  }),
  savedMix: defineRecord(savedMixSchema, {
    label: { one: 'saved mix', many: 'saved mixes' },
    fieldLabels: { name: 'Name', query: 'Mix' },
    pro: false,
    sinceBackup: 2,
  }),
  spreaderSetting: defineRecord(spreaderSettingSchema, {
    label: { one: 'spreader setting', many: 'spreader settings' },
    fieldLabels: { name: 'Product', setting: 'Setting', lbPer1k: 'Spread rate', date: 'Date' },
    pro: false,
    sinceBackup: 2,
    together: [['setting', 'lbPer1k', 'calibrated', 'date']],
  }),
};

export type RecordType = keyof typeof RECORDS;
export type RecordOf<T extends RecordType> = z.infer<(typeof RECORDS)[T]['schema']>;
export const RECORD_TYPES = Object.keys(RECORDS) as RecordType[];

export function isRecordType(type: string): type is RecordType {
  return Object.hasOwn(RECORDS, type);
}

/** For code that treats every type alike. */
export function descriptionOf(type: RecordType): RecordDescription<Record<string, unknown>> {
  return RECORDS[type] as RecordDescription<Record<string, unknown>>;
}

/** A record to save, or with `deleted`, to delete. A deletion keeps the record's data. */
export type RecordChange = {
  [T in RecordType]: {
    type: T;
    data: RecordOf<T>;
    deleted?: boolean;
    /** What a form started from. Only the fields in which `data` differs from it are changed. */
    from?: RecordOf<T>;
    /** It gives way to a record with the same id, here or from another device. */
    ifAbsent?: true;
  };
}[RecordType];

/** The records that this one names. */
export function referencesOf({ type, data }: RecordChange): { type: Referable; id: string }[] {
  return Object.entries(descriptionOf(type).refersTo ?? {}).flatMap(([target, idsIn]) =>
    [idsIn(data) ?? []].flat().map(id => ({ type: target as Referable, id })),
  );
}
