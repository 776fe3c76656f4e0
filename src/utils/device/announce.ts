import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks a live region's text on iOS, which ignores `aria-live`. Android reads the region itself. */
export function announce(text: string): void {
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }
}
