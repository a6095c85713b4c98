import Constants from 'expo-constants';
import { LOOPBACK } from '../addresses';

/** The computer that served this bundle, where the emulators run too. */
export const devHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK;
