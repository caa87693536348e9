import { LANGUAGES, type Language } from '@lamplight/domain';
import { nanoid } from 'nanoid/non-secure';
import type { StoreApi } from 'zustand/vanilla';
import { createPersistedStore } from './persistedStore';
import type { PreloadedStorage } from './preloadedStorage';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

/** Settings of the installation. They outlast sign-out and hold nothing about a user. */
export interface SettingsState {
  deviceId: string;
  language: Language;
  themePreference: ThemePreference;
}

function isLanguage(languageCode: string): languageCode is Language {
  return LANGUAGES.some(language => language === languageCode);
}

export function createSettingsStore(
  storage: PreloadedStorage,
  preferredLanguages: string[],
): StoreApi<SettingsState> {
  const store = createPersistedStore<SettingsState>(storage, {
    name: 'settings',
    version: 1,
    initialState: {
      deviceId: '',
      language: preferredLanguages.find(isLanguage) ?? 'en',
      themePreference: 'system',
    },
  });
  if (store.getState().deviceId === '') {
    store.setState({ deviceId: `device-${nanoid(12)}` });
  }
  return store;
}
