import * as z from 'zod';
import { jobSchema } from '../job';
import { between, day, id, instant } from './fields';

const TOO_DEEP = 'That is too much. Check the number and its unit.';
const inches = z.number('Enter a depth.').min(0, 'Enter 0 or more.').max(30, TOO_DEEP);

const inZone = z.object({ id, zoneId: id, date: day, inches });
const wholeLawn = z.object({ id, zoneId: z.undefined().optional(), date: day });

export const wateredSchema = inZone.extend({
  kind: z.literal('watered'),
  /** How long the sprinkler ran, where the depth was worked out from that. */
  minutes: between(1, 600).optional(),
  /** When the user said that this water came after the day's products. */
  wateredInAt: instant.optional(),
});

/** What a zone's timer really put down on one of its days: 0 for a skipped run. */
const timerRunSchema = inZone.extend({ kind: z.literal('timerRun') });

/** The rain of the days `from` to `date`, after any earlier reading and up to `readAt`. */
export const gaugeSchema = wholeLawn
  .extend({
    kind: z.literal('gauge'),
    from: day,
    readAt: instant,
    inches,
  })
  .refine(({ from, date }) => from <= date, {
    path: ['from'],
    message: 'The first day can’t come after the last.',
  });

/** "I'll spray then". `hour` is on the lawn's clock. */
const plannedSpraySchema = wholeLawn.extend({
  kind: z.literal('plannedSpray'),
  hour: between(0, 23).int(),
  jobs: z.array(jobSchema).min(1).max(jobSchema.options.length),
});

/** The answer "no" to the first-use question, "Was the lawn watered this week?" */
const notWateredSchema = wholeLawn.extend({ kind: z.literal('notWatered') });

/** The answer to "Did that day's water come after the product?" */
const waterOrderSchema = wholeLawn.extend({
  kind: z.literal('waterOrder'),
  cameAfter: z.boolean(),
  answeredAt: instant,
});

/** Whatever the user tells the watering plan. */
export const wateringSchema = z.discriminatedUnion('kind', [
  wateredSchema,
  timerRunSchema,
  gaugeSchema,
  plannedSpraySchema,
  notWateredSchema,
  waterOrderSchema,
]);
export type Watering = z.infer<typeof wateringSchema>;
export type WateringOf<Kind extends Watering['kind']> = Extract<Watering, { kind: Kind }>;
