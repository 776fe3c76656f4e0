import type * as Native from './reload';

export const reloadApp: typeof Native.reloadApp = async () => {
  // With no server, a reload could trade a working app for the browser's error page.
  const page = await fetch('/', { method: 'HEAD', cache: 'no-store' }).catch(() => null);
  if (page?.ok) {
    window.location.reload();
  }
};
