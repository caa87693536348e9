import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { AppScope } from '../store/appScope';

/** Tracks the network and the foreground state, and catches up with the server after a gap. */
export function useConnectionSync({ services, connectionStore, serverClock }: AppScope): void {
  useEffect(() => {
    function catchUp(): void {
      serverClock.synchronize();
      services.reconnectDatabase();
    }

    const unsubscribeFromNetwork = services.networkMonitor.subscribe(isOnline => {
      if (isOnline && !connectionStore.getState().isOnline) {
        catchUp();
      }
      connectionStore.setState({ isOnline });
      onlineManager.setOnline(isOnline);
    });

    const appStateSubscription = AppState.addEventListener('change', appState => {
      const isForeground = appState !== 'background';
      if (isForeground === connectionStore.getState().isForeground) {
        return;
      }
      if (isForeground) {
        serverClock.resume();
        catchUp();
      } else {
        serverClock.suspend();
      }
      connectionStore.setState({ isForeground });
      focusManager.setFocused(isForeground);
    });

    serverClock.synchronize();
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [services, connectionStore, serverClock]);
}
