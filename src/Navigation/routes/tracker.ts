import { route, type Route } from './route';

export const trackerRoutes: Route[] = [
  route({
    name: 'Home',
    path: '',
    title: 'Home',
    load: async () => (await import('../../screens/home/HomeScreen')).HomeScreen,
  }),
  route({
    name: 'Paywall',
    path: 'pro',
    title: 'Pro',
    load: async () => (await import('../../Screens/PaywallScreen')).PaywallScreen,
  }),
  route({
    name: 'Log',
    path: 'history',
    title: 'History',
    pro: true,
    load: async () => (await import('../../screens/log/HistoryScreen')).HistoryScreen,
  }),
  route({
    name: 'LogApplication',
    path: 'log',
    title: 'Log Application',
    pro: true,
    load: async () => (await import('../../screens/log/LogApplicationScreen')).LogApplicationScreen,
  }),
  route({
    name: 'LogEdit',
    path: 'history/:id',
    title: 'Edit entry',
    pro: true,
    load: async () => (await import('../../screens/log/LogEditScreen')).LogEditScreen,
  }),
  route({
    name: 'Reminders',
    path: 'reminders',
    title: 'Reminders',
    pro: true,
    load: async () => (await import('../../screens/log/RemindersScreen')).RemindersScreen,
  }),
  route({
    name: 'Products',
    path: 'products',
    title: 'Product Library',
    pro: true,
    load: async () => (await import('../../screens/products/ProductsScreen')).ProductsScreen,
  }),
  route({
    name: 'ProductEdit',
    path: 'product',
    title: 'Product',
    pro: true,
    load: async () => (await import('../../screens/products/ProductEditScreen')).ProductEditScreen,
  }),
];
