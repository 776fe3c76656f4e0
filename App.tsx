import React, { type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AppShell } from './src/components/AppShell';
import { RootNavigator } from './src/Navigation/RootNavigator';
import { createStore, type AppStore } from './src/utils/store/store';

const appStore = createStore();

export function App({ store = appStore }: { store?: AppStore }): ReactElement {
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
