import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
} from '@react-navigation/native';
import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import React, { type ComponentType, type ReactElement } from 'react';
import { useTheme } from 'react-native-paper';
import { ProScreens } from '../screens/more/ProScreens';
import type { RootRoutes } from '../types/routes';

const Stack = createStackNavigator();

const OPTIONS: StackNavigationOptions = {
  // Screen draws the title bar.
  headerShown: false,
  // Without it, a browser scrolls the whole page and the answer leaves the view.
  cardStyle: { flex: 1 },
};

interface Props {
  screens: readonly {
    name: string;
    title: string;
    pro?: boolean;
    component: ComponentType<object>;
  }[];
  /** Without it, a link that was opened waits for a navigator that has it. */
  linking?: LinkingOptions<RootRoutes>;
}

export function Navigator({ screens, linking }: Props): ReactElement {
  const { dark } = useTheme();
  return (
    <NavigationContainer linking={linking} theme={dark ? DarkTheme : DefaultTheme}>
      <ProScreens value={screens.filter(({ pro }) => pro).map(({ name }) => name)}>
        <Stack.Navigator screenOptions={OPTIONS}>
          {screens.map(({ name, title, component }) => (
            <Stack.Screen key={name} name={name} component={component} options={{ title }} />
          ))}
        </Stack.Navigator>
      </ProScreens>
    </NavigationContainer>
  );
}
