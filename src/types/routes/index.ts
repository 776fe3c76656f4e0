import type { NavigatorScreenParams } from '@react-navigation/native';
import type { AccountRoutes } from './account';
import type { CalculatorModeRoutes, CalculatorRoutes } from './calculator';
import type { ToolRoutes } from './tools';
import type { TrackerRoutes } from './tracker';
import type { WeatherRoutes, WeatherTabParams } from './weather';
import type { YardRoutes } from './yard';
import type { YearRoutes } from './year';

export type TabRoutes = {
  Home: undefined;
  Calculator: NavigatorScreenParams<CalculatorModeRoutes> | undefined;
  Weather: WeatherTabParams;
  Log: { season?: string } | undefined;
  More: undefined;
};

export type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AccountRoutes &
  CalculatorRoutes &
  ToolRoutes &
  WeatherRoutes &
  TrackerRoutes &
  YardRoutes &
  YearRoutes;

type Params = RootRoutes & TabRoutes & CalculatorModeRoutes;

/** The props of a stacked screen or a tab. */
export interface ScreenProps<Name extends keyof Params> {
  route: { params: Params[Name] };
  navigation: { setParams(params: Params[Name]): void };
}
