import type { ScreenMap } from '../types';

export type ParentRoutes = { AddWard: undefined };

export const parentScreens: Partial<ScreenMap<ParentRoutes>> = {};
