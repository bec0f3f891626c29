/** Phones decode barcodes themselves. */
export const prepareBarcodeDecoder = (): Promise<void> => Promise.resolve();
