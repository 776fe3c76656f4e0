import {
  createNavigatorFactory,
  TabRouter,
  useNavigationBuilder,
  type DefaultNavigatorOptions,
  type ParamListBase,
  type TabNavigationState,
} from '@react-navigation/native';
import React, { useState, type ReactElement } from 'react';
import { useStore } from 'react-redux';
import { CalculatorScreen } from '../screens/calculator/CalculatorScreen';
import { persistedMode } from '../utils/store/calculator/drafts';
import type { AppState } from '../utils/store/store';
import { onDemand } from './onDemand';

type Props = DefaultNavigatorOptions<
  ParamListBase,
  undefined,
  TabNavigationState<ParamListBase>,
  object,
  Record<string, never>,
  unknown
>;

/** Gives each mode its own link, and draws only the one in view. */
function OneAtATime(props: Props): ReactElement {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(TabRouter, {
    ...props,
    backBehavior: 'none',
  });
  return (
    <NavigationContent>{descriptors[state.routes[state.index]!.key]!.render()}</NavigationContent>
  );
}

const Modes = createNavigatorFactory(OneAtATime)();
const CombinedScreen = onDemand(
  'Calculator',
  async () => (await import('../screens/combined/CombinedScreen')).CombinedScreen,
);

export function CalculatorModes(): ReactElement {
  const store = useStore<AppState>();
  const [first] = useState(() =>
    persistedMode.select(store.getState()) === 'combined' ? 'Combined' : 'Single',
  );
  return (
    <Modes.Navigator initialRouteName={first}>
      <Modes.Screen name="Single" component={CalculatorScreen} options={{ title: 'Calculator' }} />
      <Modes.Screen name="Combined" component={CombinedScreen} options={{ title: 'Combined' }} />
    </Modes.Navigator>
  );
}
