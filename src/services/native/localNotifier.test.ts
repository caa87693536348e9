import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createLocalNotifier } from './localNotifier';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AndroidImportance: { HIGH: 4 },
  AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1, PROVISIONAL: 2 },
  EventType: { DISMISSED: 0, PRESS: 1 },
  default: {
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    getNotificationSettings: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    requestPermission: jest.fn(),
  },
}));

const notification = { id: 'n1', title: 'Result', body: 'Rank 4', data: { refId: 'test1' } };
const onPress = jest.fn();
let notifier;

function setAuthorizationStatus(authorizationStatus) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  notifee.requestPermission.mockResolvedValue({ authorizationStatus });
}

function emitEvent(register, type = EventType.PRESS) {
  return register.mock.lastCall[0]({ type, detail: { notification } });
}

async function subscribeToPresses() {
  notifier.onPress(onPress);
  await notifee.getInitialNotification.mock.results.at(-1).value;
}

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'android';
  notifee.getInitialNotification.mockResolvedValue(null);
  const items = new Map();
  notifier = createLocalNotifier({
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
  });
});

describe('getPermission', () => {
  it.each([
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'denied'],
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
  ])('maps %s to %s on iOS', async (status, expected) => {
    Platform.OS = 'ios';
    setAuthorizationStatus(AuthorizationStatus[status]);
    expect(await notifier.getPermission()).toBe(expected);
  });

  it('returns undetermined on Android before the first request', async () => {
    setAuthorizationStatus(AuthorizationStatus.DENIED);
    expect(await notifier.getPermission()).toBe('undetermined');
  });

  it('returns denied on Android after a denied request', async () => {
    setAuthorizationStatus(AuthorizationStatus.DENIED);
    await notifier.requestPermission();
    expect(await notifier.getPermission()).toBe('denied');
  });
});

describe('display', () => {
  it('posts to the channel that it created', async () => {
    notifee.createChannel.mockResolvedValue('channel1');
    await notifier.display(notification);
    expect(notifee.displayNotification.mock.lastCall[0].android.channelId).toBe('channel1');
  });

  it.each([
    ['android', 'pH &lt;7.35 &amp; low HCO3'],
    ['ios', 'pH <7.35 & low HCO3'],
  ])('keeps markup characters visible on %s', async (platform, expectedBody) => {
    Platform.OS = platform;
    await notifier.display({ ...notification, body: 'pH <7.35 & low HCO3' });
    expect(notifee.displayNotification.mock.lastCall[0].body).toBe(expectedBody);
  });
});

describe('onPress', () => {
  it('reports a press in the foreground', async () => {
    await subscribeToPresses();
    await emitEvent(notifee.onForegroundEvent);
    expect(onPress.mock.calls).toEqual([[notification.data]]);
  });

  it('ignores a dismissal', async () => {
    await subscribeToPresses();
    await emitEvent(notifee.onForegroundEvent, EventType.DISMISSED);
    expect(onPress).not.toHaveBeenCalled();
  });

  it('reports a background press that preceded the subscription', async () => {
    await emitEvent(notifee.onBackgroundEvent);
    await subscribeToPresses();
    expect(onPress.mock.calls).toEqual([[notification.data]]);
  });

  it('reports the initial notification', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification });
    await subscribeToPresses();
    expect(onPress.mock.calls).toEqual([[notification.data]]);
  });

  it('reports once a press that is both an event and the initial notification', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification });
    await emitEvent(notifee.onBackgroundEvent);
    await subscribeToPresses();
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('reports a second press after the same ID is displayed again', async () => {
    await subscribeToPresses();
    await emitEvent(notifee.onForegroundEvent);
    await notifier.display(notification);
    await emitEvent(notifee.onForegroundEvent);
    expect(onPress).toHaveBeenCalledTimes(2);
  });
});
