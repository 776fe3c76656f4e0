import { jobOf } from './jobs';

test.each([
  [{ category: 'fertilizer', form: 'granular' }, 'granularFertilizer'],
  [{ category: 'fertilizer', form: 'granular', pesticide: true }, 'weedKiller'],
  [{ category: 'fertilizer', form: 'liquid' }, 'leafFeed'],
  [{ category: 'other', form: 'readyToSpray', fe: 4 }, 'leafFeed'],
  [{ category: 'other', form: 'liquid' }, 'anySpray'],
  [{ category: 'other', form: 'granular' }, 'otherGranules'],
  [{ category: 'insecticide', form: 'granular', pesticide: true }, 'granularPestControl'],
  [{ category: 'fungicide', form: 'liquid', fe: 1 }, 'anySpray'],
  [{ category: 'preEmergent', form: 'liquid' }, 'preEmergentSpray'],
])('%j is the job %s', (product, job) => expect(jobOf(product)).toBe(job));
