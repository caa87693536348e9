import Config from 'react-native-config';

const VARIABLE_NAMES = {
  apiKey: 'FIREBASE_API_KEY',
  projectId: 'FIREBASE_PROJECT_ID',
  appId: 'FIREBASE_APP_ID',
};

type FirebaseSettings = Record<keyof typeof VARIABLE_NAMES, string>;

/** Returns the settings that the native build read from `.env`. */
export function readFirebaseSettings(): FirebaseSettings {
  const missingNames = Object.values(VARIABLE_NAMES).filter(name => !Config[name]);
  if (missingNames.length > 0) {
    throw new Error(`.env has no value for ${missingNames.join(', ')}; set each and rebuild`);
  }
  const entries = Object.entries(VARIABLE_NAMES).map(([key, name]) => [key, Config[name]]);
  return Object.fromEntries(entries) as FirebaseSettings;
}
