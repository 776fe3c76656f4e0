import React, { type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import glyphs from 'virtual:glyphs';

interface Props extends Pick<TextProps, 'style'> {
  name: string;
  size: number;
  color: string;
}

/** Takes the icon package's place in a browser, where only the glyphs in use are shipped. */
export default function GlyphIcon({ name, size, color, style }: Props): ReactElement {
  const glyph = glyphs[name];
  if (glyph === undefined) {
    console.error(`The icon "${name}" is not in the font. Write its name as one string literal.`);
  }
  return (
    <Text aria-hidden selectable={false} style={[styles.icon, { color, fontSize: size }, style]}>
      {String.fromCodePoint(glyph ?? 0x25a1)}
    </Text>
  );
}

const styles = StyleSheet.create({ icon: { fontFamily: 'MaterialDesignIcons' } });
