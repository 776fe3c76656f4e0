import type { Route } from './route';

export const yardRoutes: Route[] = [];
