import type { Barcode, TargetBarcodeFormat } from 'react-native-vision-camera-barcode-scanner';
import type { SeenCode } from '../../ports';

/** A constant, because a new list restarts the camera. */
export const barcodeFormats: TargetBarcodeFormat[] = [
  'data-matrix',
  'qr-code',
  'code-128',
  'code-39',
  'ean-13',
  'upc-a',
];

/** Only the raw value keeps GS1's separators. */
export const seenCodes = (barcodes: Barcode[]): SeenCode[] =>
  barcodes.flatMap(({ rawValue, format }) =>
    rawValue ? [{ text: rawValue, isMatrix: format === 'data-matrix' || format === 'qr-code' }] : [],
  );
