import { useEffect } from 'react';
import { useServices } from './useAppScope';

export function useScreenAwake(): void {
  const { deviceSettings } = useServices();
  useEffect(() => {
    deviceSettings.setScreenAwake(true);
    return () => deviceSettings.setScreenAwake(false);
  }, [deviceSettings]);
}
