import * as z from 'zod';
import { day, id, name, positive, text } from './fields';

/** It keeps the product's name and grade, so that it outlives a deleted product. */
export const spreaderSettingSchema = z.object({
  id,
  productId: id.nullable(),
  genericId: id.nullable(),
  name: name(80),
  grade: text(24),
  /** As the dial shows it, such as "5½" or "K". */
  setting: text(24).trim().min(1, 'Enter the setting.'),
  lbPer1k: positive(10_000),
  calibrated: z.boolean(),
  date: day,
});
export type SpreaderSetting = z.infer<typeof spreaderSettingSchema>;
