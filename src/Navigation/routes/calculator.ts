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
    name: 'MixSheet',
    path: 'combined/sheet',
    title: 'Mix sheet',
    load: async () => (await import('../../screens/combined/MixSheetScreen')).MixSheetScreen,
  }),
];
