import { CalculatorModes } from '../CalculatorModes';
import { guarded } from '../onDemand';
import { route, type Route } from './route';

export const calculatorRoutes: Route[] = [
  // The core job comes with the first load.
  {
    name: 'Calculator',
    path: 'calculator',
    title: 'Calculator',
    component: guarded(CalculatorModes),
  },
  route({
    name: 'MeasureArea',
    path: 'calculator/measure',
    title: 'Measure the lawn',
    load: async () =>
      (await import('../../screens/calculator/MeasureAreaScreen')).MeasureAreaScreen,
  }),
  route({
    name: 'CalibrateSprayer',
    path: 'calculator/sprayer',
    title: 'Calibrate the sprayer',
    load: async () =>
      (await import('../../screens/calculator/CalibrateSprayerScreen')).CalibrateSprayerScreen,
  }),
  route({
    name: 'CalibrateSpreader',
    path: 'calculator/spreader',
    title: 'Calibrate the spreader',
    load: async () =>
      (await import('../../screens/calculator/CalibrateSpreaderScreen')).CalibrateSpreaderScreen,
  }),
  route({
    name: 'MixSheet',
    path: 'combined/sheet',
    title: 'Mix sheet',
    load: async () => (await import('../../screens/combined/MixSheetScreen')).MixSheetScreen,
  }),
];
