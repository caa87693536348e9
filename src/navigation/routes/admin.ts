import type { ScreenMap } from '../types';

export type AdminRoutes = { Person: { userId: string } };

export const adminScreens: Partial<ScreenMap<AdminRoutes>> = {};
