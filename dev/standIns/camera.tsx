import type {Symbology} from '@draybook/domain';
import {useLayoutEffect, type ReactElement} from 'react';
import type {ScannerProps} from '../../src/device/Device';
import {BarcodePicture} from './BarcodePicture';
import type {StandIn} from './StandIn';

export type CameraControls = {
  readonly isActive: boolean;
  readonly isTorchOn: boolean;
  /** One frame that holds this code. A camera that is off sees nothing. */
  show(text: string, symbology?: Symbology): void;
  fail(error: Error): void;
};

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
    show(text, symbology = usualSymbologyOf(text)) {
      for (const scanner of [...activeScanners]) scanner.onCodes([{text, symbology}]);
    },
    fail(error) {
      for (const scanner of [...activeScanners]) scanner.onError(error);
    },
  };
  return {parts: {Scanner}, controls};
}
