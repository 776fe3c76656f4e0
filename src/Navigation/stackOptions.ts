import type { StackNavigationOptions } from '@react-navigation/stack';

export const STACK_OPTIONS: StackNavigationOptions = {
  // Screen draws the title bar.
  headerShown: false,
  // Without it, a browser scrolls the whole page and the answer leaves the view.
  cardStyle: { flex: 1 },
};
