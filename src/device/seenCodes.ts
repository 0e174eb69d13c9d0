import {Dimensions, Platform} from 'react-native';
import type {Barcode, TargetBarcodeFormat} from 'react-native-vision-camera-barcode-scanner';
import type {SeenCode} from './Device';
import {isInSight, type Size} from './sight';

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

/** A frame's readable codes that the panel shows. The raw value keeps a GS1 label's separators. */
export function seenCodes(barcodes: Barcode[], sensor: Size, panel: Size): SeenCode[] {
  return barcodes.flatMap(barcode => {
    const format = SCANNED_FORMATS.find(scanned => scanned === barcode.format);
    if (!format || !barcode.rawValue || !isShown(barcode, sensor, panel)) return [];
    return {text: barcode.rawValue, symbology: format === 'qr-code' ? 'qr' : format};
  });
}

/**
 * The sensor lies on its side in an upright phone. Android measures a code's box in the picture
 * turned upright, and iOS in the sensor's own.
 */
function isShown({boundingBox: box}: Barcode, sensor: Size, panel: Size): boolean {
  const middle = {x: (box.left + box.right) / 2, y: (box.top + box.bottom) / 2};
  const screen = Dimensions.get('screen');
  if (screen.width > screen.height) return isInSight(middle, sensor, panel);
  return Platform.OS === 'android'
    ? isInSight(middle, turned(sensor), panel)
    : isInSight(middle, sensor, turned(panel));
}

function turned({width, height}: Size): Size {
  return {width: height, height: width};
}
