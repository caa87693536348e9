import type { ScreenMap } from '../types';

export type SettingsRoutes = { Settings: undefined; EditProfile: undefined; Privacy: undefined };

export const settingsScreens: Partial<ScreenMap<SettingsRoutes>> = {};
