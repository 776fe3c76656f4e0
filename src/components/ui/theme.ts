import { weakMapMemoize } from '@reduxjs/toolkit';
import { StyleSheet } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

const light = {
  enamel: '#14502C',
  enamelInset: '#0C3A1E',
  onEnamel: '#FFFFFF',
  onEnamelMuted: '#C9E3D0',
  marking: '#FFD23F',
  onMarking: '#1B1A10',
  ground: '#F3F5EF',
  surface: '#FFFFFF',
  text: '#15201A',
  muted: '#4C5B51',
  edge: '#6F8074',
  rule: '#D3DACF',
  action: '#17602F',
  onAction: '#FFFFFF',
  good: '#17602F',
  goodGround: '#DCEEDD',
  caution: '#7A4B00',
  cautionGround: '#FCEBC8',
  danger: '#A8231A',
  dangerGround: '#FBE2DE',
  water: '#14598C',
  waterGround: '#DCEBF6',
  /** A gray that shows on enamel, on yellow and on either ground. */
  ripple: '#80808059',
  /** For things that only need telling apart: products in a mix, categories. */
  series: ['#2C7A3F', '#1F6FAE', '#B4540A', '#7B4BB0', '#A8326B', '#5F6B62'],
};

export type Colors = typeof light;

const dark: Colors = {
  ...light,
  enamel: '#123D23',
  enamelInset: '#0A2815',
  ground: '#0E1410',
  surface: '#19221B',
  text: '#E9F0E8',
  muted: '#A9B8AC',
  edge: '#75877A',
  rule: '#2D3A30',
  action: '#8FD9A0',
  onAction: '#0A2815',
  good: '#8FD9A0',
  goodGround: '#173622',
  caution: '#F5C56B',
  cautionGround: '#3A2C0C',
  danger: '#FFB0A6',
  dangerGround: '#451A15',
  water: '#8EC8F2',
  waterGround: '#122E42',
  series: ['#7CCB8E', '#7DBBEE', '#F2A566', '#C3A2EE', '#F297C1', '#B3BFB6'],
};

export const PALETTES = { light, dark };

export const DISPLAY_FONT = 'BarlowSemiCondensed-Bold';
/** For SVG text, which a browser would otherwise set in a serif. */
export const CHART_FONT = 'system-ui, sans-serif';
export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;
export const shape = { radius: 8, edge: 2, target: 48, column: 640 } as const;

const typeScale = StyleSheet.create({
  answer: { fontFamily: DISPLAY_FONT, fontSize: 36, lineHeight: 40 },
  title: { fontFamily: DISPLAY_FONT, fontSize: 24, lineHeight: 28 },
  heading: { fontFamily: DISPLAY_FONT, fontSize: 19, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 22 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 19 },
});

export type TextVariant = keyof typeof typeScale;

interface AppTheme extends MD3Theme {
  colors: MD3Theme['colors'] & Colors;
  fonts: MD3Theme['fonts'] & typeof typeScale;
}

/** Adds our colors and type to Paper's theme, and gives Paper's own roles our colors. */
function extend(base: MD3Theme, colors: Colors): AppTheme {
  const { surface } = colors;
  return {
    ...base,
    roundness: shape.radius / 4,
    fonts: {
      ...base.fonts,
      ...typeScale,
      headlineSmall: { ...base.fonts.headlineSmall, fontFamily: DISPLAY_FONT },
    },
    colors: {
      ...base.colors,
      ...colors,
      primary: colors.action,
      onPrimary: colors.onAction,
      primaryContainer: colors.goodGround,
      onPrimaryContainer: colors.text,
      secondary: colors.action,
      secondaryContainer: colors.goodGround,
      onSecondaryContainer: colors.text,
      background: colors.ground,
      onBackground: colors.text,
      onSurface: colors.text,
      surfaceVariant: colors.rule,
      onSurfaceVariant: colors.muted,
      inverseSurface: colors.enamelInset,
      inverseOnSurface: colors.onEnamel,
      inversePrimary: colors.marking,
      outline: colors.edge,
      outlineVariant: colors.rule,
      error: colors.danger,
      backdrop: '#000000A0',
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const THEMES = { light: extend(MD3LightTheme, light), dark: extend(MD3DarkTheme, dark) };

export function useColors(): Colors {
  return useTheme<AppTheme>().colors;
}

/** Returns the hook that gives the sheet in the present theme. Each is built when first used. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (colors: Colors) => Sheet,
): () => Sheet {
  const sheetFor = weakMapMemoize((colors: Colors) => StyleSheet.create(build(colors)));
  return function useStyles() {
    return sheetFor(useColors());
  };
}
