import type { UserProfile } from '@lamplight/domain';
import { useEffect } from 'react';
import { signOutUser } from '../store/userScope';
import { getLoadedData, type LoadState } from './loadState';
import { useSubscription } from './useSubscription';
import { useUserScope } from './useUserScope';

/** Keeps `profileStore` current, and returns the state of the server's profile document. */
export function useProfileSync(): LoadState<UserProfile | null> {
  const scope = useUserScope();
  const state = useSubscription(['profile', scope.userId], () =>
    scope.services.users.subscribeToProfile(scope.userId),
  );
  const serverProfile = getLoadedData(state);

  useEffect(() => {
    if (serverProfile === undefined) {
      return undefined;
    }
    const isDeleted = serverProfile === null && scope.profileStore.getState().profile !== null;
    if (isDeleted || serverProfile?.isBlocked) {
      signOutUser(scope);
      return undefined;
    }
    if (serverProfile === null) {
      return undefined;
    }

    // A staff role's listeners are denied until the ID token carries its claim.
    let isCurrent = true;
    function storeProfile(): void {
      if (isCurrent) {
        scope.profileStore.setState({ profile: serverProfile });
      }
    }
    scope.services.auth.ensureRoleClaim(serverProfile.role).then(storeProfile, storeProfile);
    return () => {
      isCurrent = false;
    };
  }, [scope, serverProfile]);

  return state;
}
