import type {Barcode, TargetBarcodeFormat} from 'react-native-vision-camera-barcode-scanner';
import type {SeenCode} from './Device';

export const SCANNED_FORMATS = [
  'ean-8',
  'ean-13',
  'upc-a',
  'upc-e',
  'itf',
  'code-39',
  'code-128',
  'data-matrix',
  'qr-code',
] satisfies TargetBarcodeFormat[];

/** The readable codes in one frame. The raw value keeps the separators of a GS1 label. */
export function seenCodes(barcodes: Pick<Barcode, 'format' | 'rawValue'>[]): SeenCode[] {
  return barcodes.flatMap(barcode => {
    const format = SCANNED_FORMATS.find(scanned => scanned === barcode.format);
    if (!format || !barcode.rawValue) {
      return [];
    }
    return {text: barcode.rawValue, symbology: format === 'qr-code' ? 'qr' : format};
  });
}
