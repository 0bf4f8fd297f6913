import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';

// The React Native build exports this function, but the package's default typings omit it.
declare module 'firebase/auth' {
  function getReactNativePersistence(storage: typeof AsyncStorage): Persistence;
}

/** Keeps users signed in across restarts. Only the phone entry points import it. */
export const deviceAuthPersistence: Persistence = getReactNativePersistence(AsyncStorage);
