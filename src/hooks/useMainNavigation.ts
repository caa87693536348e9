import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { MainRoutes } from '../navigation/types';

export type MainNavigation = NativeStackNavigationProp<MainRoutes>;

export function useMainNavigation(): MainNavigation {
  return useNavigation() as MainNavigation;
}
