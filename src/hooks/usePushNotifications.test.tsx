import { AppError } from '@lamplight/domain';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { createTestServices } from '../../tests/support/testServices';
import { AppProviders } from '../AppProviders';
import { Text } from '../components';
import { NavigationFrame } from '../navigation/NavigationFrame';
import { createAppScope } from '../store/appScope';
import { createUserScope } from '../store/userScope';
import { usePushNotifications } from './usePushNotifications';
import { UserScopeContext } from './useUserScope';

const Stack = createNativeStackNavigator();

const ITEM = {
  id: 'item',
  userId: 'asha',
  kind: 'message_received',
  refId: 'thread',
  title: 'Meera Nair',
  body: 'Well done',
  read: false,
};

function RouteName({ route }) {
  return <Text>{route.name}</Text>;
}

function PushTasks() {
  usePushNotifications();
  return null;
}

/** Mounts the hook as the app does: beside the navigator, outside any screen. */
async function startApp({
  permission = 'granted',
  routeName = 'Tabs',
  pressedItem = null,
  callFunction = jest.fn().mockResolvedValue(undefined),
} = {}) {
  const listeners = {};
  const listen = name => listener => {
    listeners[name] = listener;
    return () => delete listeners[name];
  };
  const services = createTestServices({
    callFunction: (name, input) =>
      name === 'getServerTime' ? new Promise(() => undefined) : callFunction(name, input),
    notifications: { markRead: jest.fn().mockResolvedValue(undefined) },
    pushService: {
      register: async () => listeners.token('phone'),
      onToken: listen('token'),
      onMessage: listen('message'),
    },
    localNotifier: {
      getPermission: async () => permission,
      display: jest.fn(),
      onPress(listener) {
        if (pressedItem) {
          listener({ item: JSON.stringify(pressedItem) });
        }
        return () => undefined;
      },
    },
  });
  const scope = await createUserScope(await createAppScope(services), 'asha');

  render(
    <AppProviders scope={scope}>
      <UserScopeContext value={scope}>
        <NavigationFrame>
          <Stack.Navigator initialRouteName={routeName}>
            {['Tabs', 'TestRunner', 'ChatThread', 'Doubt'].map(name => (
              <Stack.Screen
                key={name}
                name={name}
                component={RouteName}
                initialParams={{ threadId: 'thread', doubtId: 'thread' }}
              />
            ))}
          </Stack.Navigator>
          <PushTasks />
        </NavigationFrame>
      </UserScopeContext>
    </AppProviders>,
  );
  await act(async () => undefined);
  return { scope, listeners, callFunction, display: services.localNotifier.display };
}

describe('registration', () => {
  it('saves the token when permission is granted', async () => {
    const { callFunction } = await startApp();
    expect(callFunction.mock.calls).toEqual([['registerPushToken', { token: 'phone' }]]);
  });

  it('saves no token when permission is denied', async () => {
    const { callFunction } = await startApp({ permission: 'denied' });
    expect(callFunction).not.toHaveBeenCalled();
  });

  it('saves a replaced token', async () => {
    const { callFunction, listeners } = await startApp();
    listeners.token('replacement');
    expect(callFunction).toHaveBeenLastCalledWith('registerPushToken', { token: 'replacement' });
  });

  it('repeats a failed save on reconnect', async () => {
    const callFunction = jest
      .fn()
      .mockRejectedValueOnce(new AppError('offline', 'no connection'))
      .mockResolvedValue(undefined);
    const { scope } = await startApp({ callFunction });

    await act(async () => scope.connectionStore.setState({ isOnline: true }));

    expect(callFunction).toHaveBeenCalledTimes(2);
  });
});

describe('a message', () => {
  it('shows as a local notification', async () => {
    const { listeners, display } = await startApp();
    listeners.message(ITEM);
    expect(display).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'New message: Meera Nair', body: 'Well done' }),
    );
  });

  it('is dropped when it belongs to another user', async () => {
    const { listeners, display } = await startApp();
    listeners.message({ ...ITEM, userId: 'zoya' });
    expect(display).not.toHaveBeenCalled();
  });

  it.each(['TestRunner', 'ChatThread', 'Doubt'])('shows no banner over %s', async routeName => {
    const { listeners, display } = await startApp({ routeName });
    listeners.message(ITEM);
    expect(display).not.toHaveBeenCalled();
  });

  it('shows for the open thread while the app is in the background', async () => {
    const { scope, listeners, display } = await startApp({ routeName: 'ChatThread' });
    act(() => scope.connectionStore.setState({ isForeground: false }));
    listeners.message(ITEM);
    expect(display).toHaveBeenCalled();
  });
});

describe('the press that started the app', () => {
  it("opens the item's screen", async () => {
    await startApp({ pressedItem: ITEM });
    expect(screen.getByText('ChatThread')).toBeOnTheScreen();
  });

  it('is ignored when the item belongs to another user', async () => {
    await startApp({ pressedItem: { ...ITEM, userId: 'zoya' } });
    expect(screen.queryByText('ChatThread')).toBeNull();
  });
});
