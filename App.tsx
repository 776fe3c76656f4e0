import React, { type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AppShell } from './src/components/AppShell';
import { RootNavigator } from './src/Navigation/RootNavigator';
import { createStore } from './src/utils/store/store';

const store = createStore();

export default function App(): ReactElement {
  return (
    <Provider store={store}>
      <SafeAreaProvider>
        <AppShell>
          <RootNavigator />
        </AppShell>
      </SafeAreaProvider>
    </Provider>
  );
}
