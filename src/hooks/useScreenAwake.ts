import { useEffect } from 'react';
import { useServices } from './useAppScope';

// Two screens of one stack can both keep the display on.
let holderCount = 0;

export function useScreenAwake(): void {
  const { deviceSettings } = useServices();
  useEffect(() => {
    holderCount += 1;
    deviceSettings.setScreenAwake(true);
    return () => {
      holderCount -= 1;
      deviceSettings.setScreenAwake(holderCount > 0);
    };
  }, [deviceSettings]);
}
