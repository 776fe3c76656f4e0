import MaterialDesignIcons, {
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import React, { type ReactElement } from 'react';
import type { Tone } from './Text';
import { useColors } from './theme';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  /** Write it as one string literal: the browser build ships only the names that it finds. */
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** Decoration. The words beside it, or its button's label, carry the meaning. */
export function Icon({ name, tone = 'text', size = 22 }: Props): ReactElement {
  const colors = useColors();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[tone]} />;
}
