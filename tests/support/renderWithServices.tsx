import type { UserProfile } from '@lamplight/domain';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { AppProviders } from '../../src/AppProviders';
import { UserScopeContext } from '../../src/hooks/useUserScope';
import { NavigationFrame } from '../../src/navigation/NavigationFrame';
import { createAppScope } from '../../src/store/appScope';
import { createUserScope } from '../../src/store/userScope';
import { createTestServices, type ServiceOverrides } from './testServices';

const Stack = createNativeStackNavigator();

const DEFAULT_PROFILE: UserProfile = {
  id: 'asha',
  role: 'student',
  name: 'Asha Verma',
  examTarget: 'norcet',
  language: 'en',
  pushEnabled: true,
  mutedCategories: [],
  createdAt: 0,
  deletionRequestedAt: null,
  isBlocked: false,
  batchIds: ['morning'],
  courseIds: ['norcet'],
  wardIds: [],
  wardBatchIds: [],
};

interface RenderOptions {
  services?: ServiceOverrides;
  profile?: Partial<UserProfile>;
  isOnline?: boolean;
}

/** Renders `element` as the focused screen of a signed-in user, inside the app's real providers. */
export async function renderWithServices(element: ReactNode, options: RenderOptions = {}) {
  const profile = { ...DEFAULT_PROFILE, ...options.profile };
  const appScope = await createAppScope(createTestServices(options.services));
  const scope = await createUserScope(appScope, profile.id);
  scope.profileStore.setState({ profile });
  scope.connectionStore.setState({ isOnline: options.isOnline ?? true });

  const renderResult = render(
    <AppProviders scope={appScope}>
      <UserScopeContext value={scope}>
        <NavigationFrame>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Subject">{() => element}</Stack.Screen>
          </Stack.Navigator>
        </NavigationFrame>
      </UserScopeContext>
    </AppProviders>,
  );
  return { ...renderResult, scope };
}
