import React, { type ReactElement, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, PaperProvider, type MD3Theme } from 'react-native-paper';
import { ConfirmProvider } from './ui/Confirm';
import { DISPLAY_FONT, PALETTES, SchemeContext, shape, type Colors } from './ui/theme';
import { ToastProvider } from './ui/Toast';

function paperTheme(base: MD3Theme, colors: Colors): MD3Theme {
  const { surface } = colors;
  return {
    ...base,
    roundness: shape.radius / 4,
    fonts: {
      ...base.fonts,
      headlineSmall: { ...base.fonts.headlineSmall, fontFamily: DISPLAY_FONT },
    },
    colors: {
      ...base.colors,
      primary: colors.action,
      onPrimary: colors.onAction,
      primaryContainer: colors.goodGround,
      onPrimaryContainer: colors.text,
      secondary: colors.action,
      secondaryContainer: colors.goodGround,
      onSecondaryContainer: colors.text,
      background: colors.ground,
      onBackground: colors.text,
      surface,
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

const THEMES = {
  light: paperTheme(MD3LightTheme, PALETTES.light),
  dark: paperTheme(MD3DarkTheme, PALETTES.dark),
};

/** The theme, and the dialog and toast that any screen can raise. */
export function AppShell({ children }: { children: ReactNode }): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <SchemeContext value={scheme}>
      <PaperProvider theme={THEMES[scheme]}>
        <StatusBar barStyle="light-content" />
        <ToastProvider>
          <ConfirmProvider>{children}</ConfirmProvider>
        </ToastProvider>
      </PaperProvider>
    </SchemeContext>
  );
}
