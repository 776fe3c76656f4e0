import { route, type Route } from './route';

/** The calculator's aids, which open without an account too. */
export const toolRoutes: Route[] = [
  route({
    name: 'MeasureArea',
    path: 'calculator/measure',
    title: 'Measure the lawn',
    load: async () => (await import('../../screens/tools/MeasureAreaScreen')).MeasureAreaScreen,
  }),
  route({
    name: 'CalibrateSprayer',
    path: 'calculator/sprayer',
    title: 'Calibrate the sprayer',
    load: async () =>
      (await import('../../screens/tools/CalibrateSprayerScreen')).CalibrateSprayerScreen,
  }),
  route({
    name: 'CalibrateSpreader',
    path: 'calculator/spreader',
    title: 'Calibrate the spreader',
    load: async () =>
      (await import('../../screens/tools/CalibrateSpreaderScreen')).CalibrateSpreaderScreen,
  }),
];
