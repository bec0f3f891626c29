import { Linking } from 'react-native';

/** Opens the system's page of this app's permissions. Null where the app cannot lead there. */
export const openSettings: (() => void) | null = () => void Linking.openSettings();
