import { useEffect, useState } from 'react';
import type { DeviceServices } from '../context/deviceServices';
import { startSavingQueries } from '../services/queryPersistence';
import { initializeApp } from '../services/startup';

/** Returns true once the stored state has been loaded. */
export function useAppStartup(device: DeviceServices, apiUrl: string): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    initializeApp(device, apiUrl)
      .catch(device.reportError)
      .finally(() => setIsReady(true));
  }, [device, apiUrl]);

  useEffect(() => (isReady ? startSavingQueries() : undefined), [isReady]);

  return isReady;
}
