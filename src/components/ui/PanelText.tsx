import React, { type ComponentProps, type ReactElement } from 'react';
import { Text } from './Text';

/** Text in the panel. It grows only so far, or it would overrun a phone and leave the fields no room. */
export function PanelText(props: ComponentProps<typeof Text>): ReactElement {
  return <Text tone="onEnamel" maxFontSizeMultiplier={1.5} {...props} />;
}
