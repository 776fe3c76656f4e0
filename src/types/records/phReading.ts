import * as z from 'zod';
import { day, id, notes, ph } from './fields';

export const phReadingSchema = z.object({ id, zoneId: id, date: day, ph, notes });
export type PhReading = z.infer<typeof phReadingSchema>;
