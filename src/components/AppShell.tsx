import React, { type ReactElement, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { ConfirmProvider } from './ui/Confirm';
import { THEMES } from './ui/theme';
import { ToastProvider } from './ui/Toast';

/** The theme, and the dialog and toast that any screen can raise. */
export function AppShell({ children }: { children: ReactNode }): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <PaperProvider theme={THEMES[scheme]}>
      <StatusBar barStyle="light-content" />
      <ToastProvider>
        <ConfirmProvider>{children}</ConfirmProvider>
      </ToastProvider>
    </PaperProvider>
  );
}
