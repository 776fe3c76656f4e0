import { route, type Route } from './route';

export const accountRoutes: Route[] = [
  route({
    name: 'Settings',
    path: 'settings',
    title: 'Settings',
    load: async () => (await import('../../screens/settings/SettingsScreen')).SettingsScreen,
  }),
  route({
    name: 'ZipEdit',
    path: 'settings/zip',
    title: 'ZIP code',
    load: async () => (await import('../../screens/settings/ZipEditScreen')).ZipEditScreen,
  }),
  route({
    name: 'PasswordEdit',
    path: 'settings/password',
    title: 'Set a password',
    load: async () =>
      (await import('../../screens/settings/PasswordEditScreen')).PasswordEditScreen,
  }),
];
