import { useCameraPermissions } from 'expo-camera';
import { useCallback, useEffect } from 'react';
import { useForeground } from '../ui/use-foreground';

/** Asks for the camera once, and looks again when the shopper comes back from system settings. */
export function useCameraAccess() {
  const [permission, ask, look] = useCameraPermissions({ get: false });
  useForeground(useCallback(() => void look(), [look]));

  const shouldAsk = permission?.granted === false && permission.canAskAgain;
  useEffect(() => {
    if (shouldAsk) void ask();
  }, [shouldAsk, ask]);

  return { permission, ask };
}
