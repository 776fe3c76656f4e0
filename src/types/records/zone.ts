import * as z from 'zod';
import { between, day, id, name, positive, text } from './fields';

export const MAX_AREA_SQ_FT = 5_000_000;

const soilSchema = z.enum(['clay', 'loam', 'sandyLoam', 'sand']);
export type Soil = z.infer<typeof soilSchema>;

export const sprinklerSchema = z.enum(
  ['spray', 'rotor', 'rotaryNozzle', 'impact', 'hoseOscillating', 'hoseImpact'],
  'Choose the kind of sprinkler.',
);
export type Sprinkler = z.infer<typeof sprinklerSchema>;

/** The odd or the even days of the month. */
export const paritySchema = z.enum(['odd', 'even']);
export type Parity = z.infer<typeof paritySchema>;

/** A standing sprinkler schedule; weekdays count from 0 for Sunday. */
const timerSchema = z.object({
  weekdays: z
    .array(between(0, 6).int())
    .min(1, 'Pick the days on which it runs, or clear its minutes.')
    .max(7),
  dates: paritySchema.optional(),
  minutes: between(1, 600),
});

const plantingSchema = z.object({
  kind: z.enum(['seed', 'sod']),
  date: day,
  /** The town lets new grass be watered on days that are otherwise barred. */
  anyDay: z.boolean().optional(),
});
export type Planting = z.infer<typeof plantingSchema>;

export const zoneSchema = z.object({
  id,
  name: name(40),
  areaSqFt: positive(MAX_AREA_SQ_FT),
  grassType: text(60).nullable().default(null),
  archived: z.boolean().default(false),
  soil: soilSchema.optional(),
  sprinkler: sprinklerSchema.optional(),
  timer: timerSchema.optional(),
  planting: plantingSchema.optional(),
});
export type Zone = z.infer<typeof zoneSchema>;

/** Zones are picked by name. Two that already share one can still be edited, or archived. */
export function zoneSchemaAmong(zones: readonly Zone[]): z.ZodType<Zone> {
  return zoneSchema.superRefine((saved, context) => {
    const alike = zones.filter(zone => zone.name.toLowerCase() === saved.name.toLowerCase());
    if (alike[0] && !alike.some(zone => zone.id === saved.id)) {
      const other = alike[0].archived ? 'An archived zone' : 'Another zone';
      const message = `${other} already has that name. Choose a different one.`;
      context.addIssue({ code: 'custom', path: ['name'], message });
    }
  });
}
