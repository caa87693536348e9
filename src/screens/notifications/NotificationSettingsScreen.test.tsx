import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithServices } from '../../../tests/support/renderWithServices';
import { unconfiguredPushService } from '../../services/vendors/pushService';
import { createPushRegistration } from '../../store/pushRegistration';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

const CONFIGURED_PUSH_SERVICE = { ...unconfiguredPushService, register: async () => undefined };

async function renderSettings({
  permission = 'granted',
  pushService = CONFIGURED_PUSH_SERVICE,
  profile = {},
} = {}) {
  const updateProfile = jest.fn().mockResolvedValue(undefined);
  const openAppSettings = jest.fn();
  const getPermission = jest.fn().mockResolvedValue(permission);
  const { scope } = await renderWithServices(<NotificationSettingsScreen />, {
    profile,
    services: {
      pushService,
      users: { updateProfile },
      deviceSettings: { openAppSettings },
      localNotifier: { getPermission },
    },
  });
  await act(async () => {
    scope.getInstance(createPushRegistration).start();
  });
  return { scope, updateProfile, openAppSettings, getPermission };
}

it('unmutes one category and keeps the others muted', async () => {
  const { updateProfile } = await renderSettings({
    profile: { mutedCategories: ['tests', 'fees'] },
  });
  fireEvent.press(screen.getByRole('switch', { name: 'Tests' }));
  expect(updateProfile).toHaveBeenCalledWith('asha', { mutedCategories: ['fees'] });
});

it('omits the categories that the role never receives', async () => {
  await renderSettings({ profile: { role: 'teacher' } });
  expect(screen.getByText('Messages from parents')).toBeOnTheScreen();
  expect(screen.queryByText('Fees')).toBeNull();
});

it("links to the phone's settings when permission is denied", async () => {
  const { openAppSettings } = await renderSettings({ permission: 'denied' });
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(openAppSettings).toHaveBeenCalled();
});

it('removes the notice when the app returns with permission granted', async () => {
  const { scope, getPermission } = await renderSettings({ permission: 'denied' });
  getPermission.mockResolvedValue('granted');
  await act(async () => scope.connectionStore.setState({ isForeground: true }));
  expect(screen.queryByText('Alerts are blocked on this phone')).toBeNull();
});

it('asks for no permission when no vendor is configured', async () => {
  await renderSettings({ permission: 'undetermined', pushService: unconfiguredPushService });
  expect(screen.getByText("Your institute hasn't set up phone alerts yet.")).toBeOnTheScreen();
  expect(screen.queryByText('Turn on alerts')).toBeNull();
});
