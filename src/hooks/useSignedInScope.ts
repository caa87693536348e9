import { useEffect, useState } from 'react';
import { createUserScope, type UserScope } from '../store/userScope';
import { useAppScope } from './useAppScope';

/** Returns the signed-in user's scope, null when signed out, and undefined until that is known. */
export function useSignedInScope(): UserScope | null | undefined {
  const appScope = useAppScope();
  const [userScope, setUserScope] = useState<UserScope | null>();

  useEffect(() => {
    let latestUserId: string | null = null;
    return appScope.services.auth.subscribeToUserId(async userId => {
      latestUserId = userId;
      const scope = userId === null ? null : await createUserScope(appScope, userId);
      if (latestUserId === userId) {
        setUserScope(scope);
      }
    });
  }, [appScope]);

  return userScope;
}
