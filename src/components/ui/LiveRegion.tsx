import { NavigationContext } from '@react-navigation/native';
import React, { useContext, useEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { announce } from '../../utils/device/announce';

/** Longer than the gap between two keystrokes. */
const PAUSE_MS = 1000;

interface Props extends ViewProps {
  /** What the children say, as VoiceOver should speak it. */
  text: string;
}

/** A view whose changes a screen reader speaks, once the typing pauses. */
export function LiveRegion({ text, ...view }: Props): ReactElement {
  // A dialog is drawn outside every screen, so it has none.
  const screen = useContext(NavigationContext);
  const settled = useRef(text);

  useEffect(() => {
    if (text === settled.current) {
      return;
    }
    const timer = setTimeout(() => {
      settled.current = text;
      if (!screen || screen.isFocused()) {
        announce(text);
      }
    }, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [screen, text]);

  return <View aria-live="polite" {...view} />;
}
