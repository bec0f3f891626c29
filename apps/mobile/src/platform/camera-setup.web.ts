import { prepareZXingModule } from 'barcode-detector';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

const overrides = { locateFile: () => decoderUrl };

/** Left alone, the decoder is fetched from a CDN, and reads nothing when that fails. */
export function prepareBarcodeDecoder(): void {
  prepareZXingModule({ overrides });
}

/** A page cannot open the browser's settings. */
export const openCameraSettings: (() => void) | null = null;
