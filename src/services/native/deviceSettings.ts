import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Linking } from 'react-native';
import { getLocales } from 'react-native-localize';
import type { DeviceSettings } from '../device';

export const deviceSettings: DeviceSettings = {
  getPreferredLanguages: () => getLocales().map(locale => locale.languageCode),
  openAppSettings: () => Linking.openSettings(),
  setScreenAwake: isAwake => (isAwake ? activateKeepAwake() : deactivateKeepAwake()),
};
