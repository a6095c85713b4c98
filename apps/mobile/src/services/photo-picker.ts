import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

/** A browser's file chooser has no crop. */
export const CAN_CROP = Platform.OS !== 'web';

export type PhotoSource = 'camera' | 'library';

export type PhotoPick =
  | { outcome: 'picked'; uri: string }
  | { outcome: 'cancelled' | 'cameraDenied' | 'pickFailed' };

export async function pickPhoto(
  source: PhotoSource,
  { crop }: { crop: boolean },
): Promise<PhotoPick> {
  const isCamera = source === 'camera';
  try {
    // The system's own picker hands over one photo, with no access to the library.
    if (isCamera && !(await requestCameraPermissionsAsync()).granted) {
      return { outcome: 'cameraDenied' };
    }
    const launch = isCamera ? launchCameraAsync : launchImageLibraryAsync;
    const { assets } = await launch({
      mediaTypes: 'images',
      allowsEditing: crop,
    });
    const uri = assets?.[0]?.uri;
    return uri ? { outcome: 'picked', uri } : { outcome: 'cancelled' };
  } catch {
    return { outcome: 'pickFailed' };
  }
}

/** The photo that was being taken when Android closed the app to free memory. */
export async function pendingPhoto(): Promise<string | undefined> {
  const result = await getPendingResultAsync().catch(() => null);
  return result && 'assets' in result ? result.assets?.[0]?.uri : undefined;
}
