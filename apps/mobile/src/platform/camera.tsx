import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState, StyleSheet } from 'react-native';

import { prepareBarcodeDecoder } from './camera-setup';

/** The shop's other goods are read too, so that we can say that they are not books. */
const SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a'] };

export type CameraAccess = 'asking' | 'granted' | 'denied' | 'failed';

/** Asks once, and notices when the customer comes back from Settings with another answer. */
export function useCameraAccess(): CameraAccess {
  const [access, setAccess] = useState<CameraAccess>('asking');
  useEffect(() => {
    const asked = Promise.all([Camera.requestCameraPermissionsAsync(), prepareBarcodeDecoder()]).then(
      ([{ granted }]) => setAccess(granted ? 'granted' : 'denied'),
      () => setAccess('failed'),
    );
    const listener = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      asked
        .then(() => Camera.getCameraPermissionsAsync())
        .then(({ granted }) => granted && setAccess((known) => (known === 'denied' ? 'granted' : known)))
        .catch(() => undefined);
    });
    return () => listener.remove();
  }, []);
  return access;
}

interface Props {
  torch: boolean;
  /** Called many times a second while a code is in view. On the web, the first one given is kept. */
  onCode: (code: string) => void;
  onReady: () => void;
  onFail: () => void;
}

/** Fills its parent with the back camera's picture. */
export function BarcodeCamera({ torch, onCode, onReady, onFail }: Props): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={SETTINGS}
      onBarcodeScanned={({ data }) => onCode(data)}
      onCameraReady={onReady}
      onMountError={onFail}
    />
  );
}
