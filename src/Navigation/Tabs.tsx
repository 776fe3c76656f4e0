import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import React, { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/ui/Icon';
import { DISPLAY_FONT, useColors } from '../components/ui/theme';
import { TAB_ROUTES } from './routes';

const Tab = createBottomTabNavigator();
const BAR_HEIGHT = 56;
/** Long enough to stay out of the way of the first screen. */
const PRELOAD_AFTER_MS = 700;

const ICONS: Record<string, [resting: IconName, chosen: IconName]> = {
  Home: ['home-outline', 'home'],
  Calculator: ['calculator-variant-outline', 'calculator-variant'],
  Weather: ['cloud-outline', 'cloud'],
  Log: ['clipboard-text-outline', 'clipboard-text'],
  More: ['dots-horizontal-circle-outline', 'dots-horizontal-circle'],
};

const iconOf =
  (tab: string) =>
  ({ focused }: { focused: boolean }): ReactElement => (
    <Icon name={ICONS[tab]![focused ? 1 : 0]} tone={focused ? 'action' : 'muted'} size={24} />
  );

/** Readies each tab for its first tap. One that fails here is tried again when it is opened. */
function preloadTabs(): void {
  void Promise.allSettled(TAB_ROUTES.map(({ preload }) => preload?.()));
}

export function Tabs(): ReactElement {
  const colors = useColors();
  const height = BAR_HEIGHT + useSafeAreaInsets().bottom;
  useEffect(() => {
    const timer = setTimeout(preloadTabs, PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        freezeOnBlur: true,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarActiveTintColor: colors.action,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height, backgroundColor: colors.surface, borderColor: colors.rule },
      }}
    >
      {TAB_ROUTES.map(({ name, title, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ title, tabBarLabel: name, tabBarIcon: iconOf(name) }}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: DISPLAY_FONT, fontWeight: 'normal', fontSize: 12.5, lineHeight: 16 },
});
