import type { Route } from './route';

export const trackerRoutes: Route[] = [];
