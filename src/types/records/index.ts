import type * as z from 'zod';
import { applicationSchema } from './application';
import { calibrationSchema } from './calibration';
import { entitlementSchema } from './entitlement';
import { phReadingSchema } from './phReading';
import { productSchema } from './product';
import { profileSchema } from './profile';
import { reminderSchema } from './reminder';
import { seasonSchema } from './season';
import { treeCareLogSchema, treePhotoSchema, treeSchema } from './tree';
import { wateringSchema } from './watering';
import { zoneSchema } from './zone';

/** One schema per record serves the forms, the device's storage, the server and backups. */
export const recordSchemas = {
  profile: profileSchema,
  entitlement: entitlementSchema,
  zone: zoneSchema,
  product: productSchema,
  application: applicationSchema,
  reminder: reminderSchema,
  phReading: phReadingSchema,
  tree: treeSchema,
  treeCareLog: treeCareLogSchema,
  treePhoto: treePhotoSchema,
  season: seasonSchema,
  calibration: calibrationSchema,
  watering: wateringSchema,
};

export type RecordType = keyof typeof recordSchemas;
export type RecordOf<T extends RecordType> = z.infer<(typeof recordSchemas)[T]>;
export const RECORD_TYPES = Object.keys(recordSchemas) as RecordType[];

/** A record to save, or with `deleted`, to delete. A deletion keeps the record's data. */
export type RecordChange = {
  [T in RecordType]: { type: T; data: RecordOf<T>; deleted?: boolean };
}[RecordType];
