import type { Plugin } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

const ENAMEL = '#14502c';

/** Lets the browser build be added to a home screen and opened with no network. */
export function homeScreen(): Plugin[] {
  return VitePWA({
    injectRegister: 'script-defer',
    // A new release waits until the app is closed, so that no open page loses the screens it loads later.
    registerType: 'prompt',
    workbox: {
      clientsClaim: true,
      inlineWorkboxRuntime: true,
      navigateFallbackDenylist: [/^\/health/],
    },
    manifest: {
      name: 'Lawn Calculator',
      short_name: 'Lawn',
      theme_color: ENAMEL,
      background_color: ENAMEL,
      icons: [
        { src: '/icon-192.png', sizes: '192x192', type: 'image/png' },
        { src: '/icon-512.png', sizes: '512x512', type: 'image/png', purpose: 'any maskable' },
      ],
    },
  });
}
