import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useUserScope } from './useUserScope';

/** Copies the device's language to the profile, where the server reads it for push messages. */
export function useLanguageSync(): void {
  const { services, settingsStore, profileStore, userId } = useUserScope();
  const language = useStore(settingsStore, state => state.language);

  // Not re-run on a profile change: two devices with different languages would overwrite each other.
  useEffect(() => {
    if (profileStore.getState().profile?.language !== language) {
      // A failed write is repeated at the next start.
      services.users.updateProfile(userId, { language }).catch(() => undefined);
    }
  }, [services, profileStore, userId, language]);
}
