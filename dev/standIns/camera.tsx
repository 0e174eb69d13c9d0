import type {Symbology} from '@draybook/domain';
import {useLayoutEffect, type ReactElement} from 'react';
import type {ScannerProps, SeenCode} from '../../src/device/Device';
import {isInSight} from '../../src/device/sight';
import {BarcodePicture} from './BarcodePicture';
import type {StandIn} from './StandIn';

/** A code in front of the lens. One that is `above` or `below` the panel is in the frame, unseen. */
export type PlacedCode = {text: string; symbology?: Symbology; at?: keyof typeof PLACES};

export type CameraControls = {
  readonly isActive: boolean;
  readonly isTorchOn: boolean;
  /** One frame that holds this code. A camera that is off sees nothing. */
  show(text: string, symbology?: Symbology): void;
  /** One frame that holds all these codes. */
  showFrame(codes: (string | PlacedCode)[]): void;
  fail(error: Error): void;
};

const FRAME = {width: 720, height: 1280};
const PANEL = {width: 390, height: 180};
const PLACES = {above: {x: 360, y: 200}, middle: {x: 360, y: 640}, below: {x: 360, y: 1080}};

const symbologyByDigits: Record<number, Symbology> = {
  8: 'ean-8',
  12: 'upc-a',
  13: 'ean-13',
  14: 'itf',
};

function usualSymbologyOf(text: string): Symbology {
  if (/\D/.test(text)) return 'code-128';
  return symbologyByDigits[text.length] ?? 'code-128';
}

function codesInSight(codes: (string | PlacedCode)[]): SeenCode[] {
  return codes
    .map((code): PlacedCode => (typeof code === 'string' ? {text: code} : code))
    .filter(({at = 'middle'}) => isInSight(PLACES[at], FRAME, PANEL))
    .map(({text, symbology = usualSymbologyOf(text)}) => ({text, symbology}));
}

export function createCamera(): StandIn<'Scanner', CameraControls> {
  const activeScanners = new Set<ScannerProps>();

  function Scanner(props: ScannerProps): ReactElement {
    useLayoutEffect(() => {
      if (props.isActive) activeScanners.add(props);
      return () => {
        activeScanners.delete(props);
      };
    }, [props]);
    return <BarcodePicture isLit={props.isTorchOn} />;
  }

  const controls: CameraControls = {
    get isActive() {
      return activeScanners.size > 0;
    },
    get isTorchOn() {
      return [...activeScanners].some(scanner => scanner.isTorchOn);
    },
    show(text, symbology) {
      controls.showFrame([{text, symbology}]);
    },
    showFrame(codes) {
      const seen = codesInSight(codes);
      if (seen.length === 0) return;
      for (const scanner of [...activeScanners]) scanner.onCodes(seen);
    },
    fail(error) {
      for (const scanner of [...activeScanners]) scanner.onError(error);
    },
  };
  return {parts: {Scanner}, controls};
}
