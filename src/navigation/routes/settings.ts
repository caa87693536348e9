import { EditProfileScreen } from '../../screens/settings/EditProfileScreen';
import { PrivacyScreen } from '../../screens/settings/PrivacyScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import type { ScreenMap } from '../types';

export type SettingsRoutes = { Settings: undefined; EditProfile: undefined; Privacy: undefined };

export const settingsScreens: ScreenMap<SettingsRoutes> = {
  Settings: SettingsScreen,
  EditProfile: EditProfileScreen,
  Privacy: PrivacyScreen,
};
