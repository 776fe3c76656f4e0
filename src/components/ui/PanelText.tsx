import React, { type ComponentProps, type ReactElement } from 'react';
import { Text } from './Text';

/** Text in a pinned panel. It grows only so far, or large text would leave no room for the fields. */
export function PanelText(props: ComponentProps<typeof Text>): ReactElement {
  return <Text tone="onEnamel" maxFontSizeMultiplier={1.5} {...props} />;
}
