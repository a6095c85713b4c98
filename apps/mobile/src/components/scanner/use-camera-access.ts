import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Asks for the camera once, and looks again when the shopper comes back from system settings. */
export function useCameraAccess() {
  const [permission, ask, lookAgain] = useCameraPermissions();
  const shouldAsk = permission?.granted === false && permission.canAskAgain;

  useEffect(() => {
    if (shouldAsk) void ask();
  }, [shouldAsk, ask]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void lookAgain();
    });
    return () => subscription.remove();
  }, [lookAgain]);

  return { permission, ask };
}
