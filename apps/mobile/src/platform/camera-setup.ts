import { Linking } from 'react-native';

/** Phones decode barcodes themselves. */
export const prepareBarcodeDecoder = (): Promise<void> => Promise.resolve();

/** Null where the app cannot lead to the setting. */
export const openCameraSettings: (() => void) | null = () => void Linking.openSettings();
