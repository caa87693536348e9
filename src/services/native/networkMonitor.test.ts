import NetInfo from '@react-native-community/netinfo';
import { networkMonitor } from './networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn() }));

function collectValues(...states) {
  const values = [];
  NetInfo.addEventListener.mockImplementation(listener => states.forEach(listener));
  networkMonitor.subscribe(isOnline => values.push(isOnline));
  return values;
}

describe('networkMonitor', () => {
  it.each([
    [null, null, true],
    [true, null, true],
    [true, false, false],
    [false, false, false],
  ])(
    'maps isConnected %s and isInternetReachable %s to %s',
    (isConnected, isInternetReachable, expected) => {
      expect(collectValues({ isConnected, isInternetReachable })).toEqual([expected]);
    },
  );

  it('reports only changes', () => {
    const [online, offline] = [{ isConnected: true }, { isConnected: false }];
    expect(collectValues(online, online, offline, online)).toEqual([true, false, true]);
  });
});
