import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { DialogHost } from '../components/overlay/DialogHost';
import { PortalHost } from '../components/overlay/Portal';
import { ToastHost } from '../components/overlay/ToastHost';
import { createQueryClient } from '../services/queryClient';
import { useTheme } from '../theme';
import { STACK_OPTIONS } from './stackOptions';

/** A navigation container with its overlays and its query cache. Remounting it resets all three. */
export function NavigationFrame({ children }: { children: ReactNode }): ReactNode {
  const { colors, colorScheme } = useTheme();
  const [queryClient] = useState(createQueryClient);
  const theme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <QueryClientProvider client={queryClient}>
      <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
        <PortalHost>{children}</PortalHost>
        <DialogHost />
        <ToastHost />
      </NavigationContainer>
    </QueryClientProvider>
  );
}

const Stack = createNativeStackNavigator<{ Standalone: undefined }>();

/** Hosts a screen that belongs to no navigator, such as profile setup. */
export function StandaloneFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <NavigationFrame>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Standalone">{() => children}</Stack.Screen>
      </Stack.Navigator>
    </NavigationFrame>
  );
}
