import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useProfileSync } from '../hooks/useProfileSync';
import { useSignedInScope } from '../hooks/useSignedInScope';
import { UserScopeContext, useUserScope } from '../hooks/useUserScope';
import { LaunchView } from '../screens/auth/LaunchView';
import { ProfileLoadingScreen } from '../screens/auth/ProfileLoadingScreen';
import { ProfileSetupScreen } from '../screens/auth/ProfileSetupScreen';
import { AuthNavigator } from './AuthNavigator';
import { BackgroundTasks } from './BackgroundTasks';
import { MainNavigator } from './MainNavigator';
import { NavigationFrame, StandaloneFrame } from './NavigationFrame';

function SignedInNavigator(): ReactNode {
  const serverProfileState = useProfileSync();
  const role = useStore(useUserScope().profileStore, state => state.profile?.role);
  // Setup stays open after it has created the profile, while a parent's link code is checked.
  const [isSetupPending, setIsSetupPending] = useState(false);
  const needsProfile = serverProfileState.status === 'content' && serverProfileState.data === null;

  if (role === undefined || isSetupPending) {
    return (
      <StandaloneFrame>
        {needsProfile || isSetupPending ? (
          <ProfileSetupScreen onPendingChange={setIsSetupPending} />
        ) : (
          <ProfileLoadingScreen state={serverProfileState} />
        )}
      </StandaloneFrame>
    );
  }
  return (
    <NavigationFrame key={role}>
      <MainNavigator />
      <BackgroundTasks />
    </NavigationFrame>
  );
}

export function RootNavigator(): ReactNode {
  const userScope = useSignedInScope();

  if (userScope === undefined) {
    return <LaunchView />;
  }
  if (userScope === null) {
    return (
      <NavigationFrame>
        <AuthNavigator />
      </NavigationFrame>
    );
  }
  return (
    <UserScopeContext key={userScope.userId} value={userScope}>
      <SignedInNavigator />
    </UserScopeContext>
  );
}
