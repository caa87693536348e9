import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AppScopeContext } from './hooks/useAppScope';
import { useConnectionSync } from './hooks/useConnectionSync';
import { createI18n } from './i18n/createI18n';
import type { AppScope } from './store/appScope';
import { ThemeProvider } from './theme';

interface AppProvidersProps {
  scope: AppScope;
  children: ReactNode;
}

export function AppProviders({ scope, children }: AppProvidersProps): ReactNode {
  const { language, themePreference } = useStore(scope.settingsStore);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [i18n] = useState(() => createI18n(language));

  useConnectionSync(scope);
  useEffect(() => {
    if (i18n.language !== language) {
      i18n.changeLanguage(language);
    }
  }, [i18n, language]);

  return (
    <AppScopeContext value={scope}>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider
          colorScheme={themePreference === 'system' ? systemColorScheme : themePreference}
        >
          <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider>
              <KeyboardProvider>{children}</KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </ThemeProvider>
      </I18nextProvider>
    </AppScopeContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
