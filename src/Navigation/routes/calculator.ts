import type { Route } from './route';

export const calculatorRoutes: Route[] = [];
