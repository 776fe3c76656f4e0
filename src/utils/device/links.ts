import { Linking } from 'react-native';

let waiting: Promise<string | null> = Promise.resolve(null);

/** The last link opened, which waits here while the user signs in. */
export function openedLink(): Promise<string | null> {
  return waiting;
}

export function forgetLink(): void {
  waiting = Promise.resolve(null);
}

/**
 * The app calls this as it mounts, and so reads the link that launched it. On Android each new
 * Activity mounts it again, with a link of its own. Returns the function that stops listening.
 */
export function onLink(listener: (url: string) => void): () => void {
  waiting = Linking.getInitialURL();
  const subscription = Linking.addEventListener('url', ({ url }) => {
    waiting = Promise.resolve(url);
    listener(url);
  });
  return () => subscription.remove();
}

interface LinkSource {
  getInitialURL?(): Promise<string | null>;
  subscribe?(listener: (url: string) => void): () => void;
}

/** Gives React Navigation each link once, so that the next sign-in doesn't open it again. */
export const EACH_LINK_ONCE: LinkSource = {
  getInitialURL() {
    const link = openedLink();
    forgetLink();
    return link;
  },
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      forgetLink();
      listener(url);
    });
    return () => subscription.remove();
  },
};
