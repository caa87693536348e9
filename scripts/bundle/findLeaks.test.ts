import { PROJECT_ID } from '../../dev/addresses';
import { TEST_LOGINS } from '../../dev/testLogins';
import { findLeaks } from './findLeaks';

describe('findLeaks', () => {
  it.each(['dev/fakes/client.ts', 'node_modules/react-native-web/dist/index.js'])(
    'reports the module %s',
    modulePath => {
      expect(findLeaks({ code: '', modulePaths: ['index.js', modulePath] })).toEqual([modulePath]);
    },
  );

  it.each([PROJECT_ID, ...Object.values(TEST_LOGINS).map(login => login.email)])(
    'reports code that contains %s',
    text => {
      expect(findLeaks({ code: `var value="${text}";`, modulePaths: [] })).toHaveLength(1);
    },
  );

  it('accepts modules whose paths only resemble forbidden ones', () => {
    const modulePaths = [
      'node_modules/react-native-webview/index.js',
      'node_modules/library/dev/index.js',
      'domain/src/tests/types.ts',
    ];
    expect(findLeaks({ code: '', modulePaths })).toEqual([]);
  });
});
