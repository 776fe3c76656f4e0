import { Linking } from 'react-native';

let waiting: Promise<string | null | undefined> | undefined;

/** The last link opened, which waits here while the user signs in. */
export function openedLink(): Promise<string | null | undefined> {
  return (waiting ??= Linking.getInitialURL());
}

export function forgetLink(): void {
  waiting = Promise.resolve(null);
}

/** Returns the function that stops listening. */
export function onLink(listener: (url: string) => void): () => void {
  const subscription = Linking.addEventListener('url', ({ url }) => {
    waiting = Promise.resolve(url);
    listener(url);
  });
  return () => subscription.remove();
}
