import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { RootRoutes } from '../types/routes';

/** Navigation, typed by the app's routes. Reach a tab with `navigate('Tabs', {screen}, {pop: true})`. */
export function useNavigate(): NavigationProp<RootRoutes> {
  return useNavigation() as unknown as NavigationProp<RootRoutes>;
}
