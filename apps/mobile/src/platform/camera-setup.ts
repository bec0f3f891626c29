import { Linking } from 'react-native';

/** Phones decode barcodes themselves. */
export function prepareBarcodeDecoder(): void {}

/** Null where the app cannot lead to the setting. */
export const openCameraSettings: (() => void) | null = () => void Linking.openSettings();
