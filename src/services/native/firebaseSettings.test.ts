import Config from 'react-native-config';
import { readFirebaseSettings } from './firebaseSettings';

jest.mock('react-native-config', () => ({}));

beforeEach(() => {
  Object.assign(Config, {
    FIREBASE_API_KEY: 'key',
    FIREBASE_PROJECT_ID: 'project',
    FIREBASE_APP_ID: 'app',
  });
});

describe('readFirebaseSettings', () => {
  it('maps the variables to Firebase options', () => {
    expect(readFirebaseSettings()).toEqual({ apiKey: 'key', projectId: 'project', appId: 'app' });
  });

  it('names every empty or missing variable', () => {
    Object.assign(Config, { FIREBASE_API_KEY: '', FIREBASE_APP_ID: undefined });
    expect(readFirebaseSettings).toThrow('no value for FIREBASE_API_KEY, FIREBASE_APP_ID');
  });
});
