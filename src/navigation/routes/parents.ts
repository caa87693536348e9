import { AddWardScreen } from '../../screens/parent/AddWardScreen';
import type { ScreenMap } from '../types';

export type ParentRoutes = { AddWard: undefined };

export const parentScreens: ScreenMap<ParentRoutes> = { AddWard: AddWardScreen };
