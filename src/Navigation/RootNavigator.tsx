import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import React, { type ReactElement } from 'react';
import { useScheme } from '../components/theme';
import { linking } from './linking';
import { STACKED_ROUTES } from './routes';
import { STACK_OPTIONS } from './stackOptions';
import { Tabs } from './Tabs';

const Stack = createStackNavigator();

export function RootNavigator(): ReactElement {
  return (
    <NavigationContainer
      linking={linking}
      theme={useScheme() === 'dark' ? DarkTheme : DefaultTheme}
    >
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {STACKED_ROUTES.map(({ name, title, component }) => (
          <Stack.Screen key={name} name={name} component={component} options={{ title }} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
