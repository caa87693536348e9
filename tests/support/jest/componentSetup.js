require('react-native-reanimated').setUpTests();

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// react-query's garbage collection timers would keep Jest running after the last test.
require('@tanstack/react-query').timeoutManager.setTimeoutProvider({
  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    timer.unref?.();
    return timer;
  },
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: timer => clearInterval(timer),
});

// react-query notifies its hooks from a timer, which no act() of a test covers.
require('@tanstack/react-query').notifyManager.setNotifyFunction(notify =>
  require('@testing-library/react-native/pure').act(notify),
);
