import * as z from 'zod';
import { between, day, id, positive } from './fields';

export const calibrationSchema = z.object({
  id,
  zoneId: id,
  date: day,
  canDepthsIn: z.array(between(0, 12)).min(3, 'Use at least 3 cans.').max(50),
  minutes: between(1, 600).int('Enter whole minutes.'),
  rateInPerHr: positive(720),
  uniformityPct: between(0, 100),
});
export type Calibration = z.infer<typeof calibrationSchema>;
