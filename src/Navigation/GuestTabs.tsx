import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../components/ui/Button';
import { Text } from '../components/ui/Text';
import { space, themedStyles } from '../components/ui/theme';
import { useAppDispatch } from '../utils/store/hooks';
import { start } from '../utils/store/session/account';
import { TAB_ROUTES } from './routes';

const Tab = createBottomTabNavigator();

function SignInBar(): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  return (
    <View style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom }]}>
      <Text variant="small" tone="muted" style={styles.words}>
        Weather and records need an account.
      </Text>
      <Button kind="plain" label="Sign in" onPress={() => dispatch(start())} />
    </View>
  );
}

const bar = (): ReactElement => <SignInBar />;

/** The calculator alone, for someone with no sign-in and no network. */
export function GuestTabs(): ReactElement {
  return (
    <Tab.Navigator tabBar={bar} screenOptions={{ headerShown: false }}>
      {TAB_ROUTES.filter(({ name }) => name === 'Calculator').map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    borderTopWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  words: { flex: 1 },
}));
