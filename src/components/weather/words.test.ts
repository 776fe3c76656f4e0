import { FORMATS } from '../../../test/formats';
import { applied, at, FRONT, later, on, planWith } from '../../../test/watering';
import { MONDAY, rain, weatherWith, withHours } from '../../../test/weather';
import { sprayDays } from '../../utils/lawn/spray/sprayDays';
import { wateringAlerts } from './alertWords';
import { daySentences } from './sprayWords';
import { wateringAnswer } from './wateringWords';

const { imperial } = FORMATS;
const mild = days => weatherWith({ every: { et0In: 0.15 }, days });
const answerTo = given => wateringAnswer(planWith(given), imperial);
const alertsFor = (given, leftToRain = []) =>
  wateringAlerts(planWith(given), leftToRain, imperial).map(({ text }) => text);

describe('the watering answer', () => {
  test('names a zone only where there are several', () => {
    const weather = mild();
    expect(answerTo({ weather }).answer).toBe('Water ½ inch this morning');
    const zones = [FRONT, { ...FRONT, id: 'back', name: 'Back' }];
    expect(answerTo({ weather, zones }).answer).toBe('Water Front and Back this morning');
  });

  test('leaves out no zone that needs something that day', () => {
    const side = { ...FRONT, id: 'side', name: 'Side', planting: { kind: 'sod', date: on(0) } };
    const { answer, reason } = answerTo({ weather: mild(), zones: [FRONT, side] });
    expect(answer).toBe('Water Side twice today');
    expect(reason).toMatch(/Water Front this morning, too.$/);
  });

  test('says why a hot week gets more than the inch', () => {
    const weather = weatherWith({ every: { et0In: 0.34 } });
    expect(answerTo({ weather }).reason).toBe('Hot week: the grass is using 1.9 inches.');
  });

  test('gives a timer’s change in minutes', () => {
    const zone = { timer: { weekdays: [1, 4], minutes: 15 } };
    // A week used 1.01 in and Thursday gave 0.2. Refilling 0.85 in at 0.8 in/h takes 64 minutes.
    const weather = weatherWith({ days: { [-8]: rain(3) } });
    expect(answerTo({ zone, weather }).answer).toBe('Add 49 min to today’s timer run');
  });

  test('never tells of an old forecast as rain that fell', () => {
    const zone = { timer: { weekdays: [2], minutes: 75 } };
    const { reason } = answerTo({ zone, weather: mild({ 0: rain(2) }), now: at(1, 6) });
    expect(reason).toBe('The soil is 100% full. The forecast has 2 inches of rain.');
  });

  test('tells a temperature from the limit that it would print as', () => {
    const weather = withHours(weatherWith(), { soilTempF: 44.8 });
    expect(answerTo({ weather }).reason).toMatch(/averaged just under 45 °F/);
  });
});

describe('alerts', () => {
  const applications = [applied('barrier', 0)];

  test('tell of relying on rain, and then of its failing', () => {
    const given = { applications, weather: mild({ 3: rain(0.3), [-1]: rain(2) }) };
    expect(alertsFor(given)).toEqual([
      'Thursday’s forecast rain should water in today’s pre-emergent. If it doesn’t come, water ¼ inch by the end of Thursday.',
    ]);
    const { key } = planWith(given).zones[0].waterIns[0];
    expect(alertsFor({ applications, ...later(3, 17) }, [key])).toEqual([
      'The rain that was to water in Monday’s pre-emergent fell through. Water it in today.',
    ]);
  });

  test('tell of a water-in that can’t be met, and of new seed that can’t be watered', () => {
    const profile = { wateringDays: [] };
    expect(alertsFor({ applications, profile })[0]).toMatch(/needs ¼ inch of water by Thursday/);
    const zone = { planting: { kind: 'seed', date: on(0) } };
    expect(alertsFor({ zone, profile })[0]).toMatch(/new seed in Front dies if it dries out/);
  });
});

test('a poor day tells of all that spoils it', () => {
  const gale = withHours(weatherWith(), { tempF: 60, windMph: 20 });
  const weather = withHours(gale, { tempF: 40, windMph: 5 }, ({ hour }) => hour < 10);
  const [{ window }] = sprayDays(weather, MONDAY, ['anySpray']);
  expect(daySentences(window, imperial)).toEqual([
    'Too cold: 40 °F (7–10 am).',
    'Too windy: 20 mph (10 am–7 pm).',
  ]);
});
