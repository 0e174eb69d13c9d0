import {createScanGate, identify, type Scan, type Symbology} from '@draybook/domain';
import {useState} from 'react';
import type {SeenCode} from '../../../device/Device';
import {selectBarcodeIndex, usePrepareBarcodeIndex} from '../../../hooks/catalogue';
import {useWorkspace} from '../../../hooks/workspace';

type ScanReader = {onFrame(codes: SeenCode[]): void; onTyped(text: string): void};

/** Turns camera frames and typed codes into scans, each reported once. */
export function useScanReader(onScan: (scan: Scan) => void): ScanReader {
  const {store} = useWorkspace();
  const [isNew] = useState(createScanGate);
  usePrepareBarcodeIndex();

  function read(text: string, symbology: Symbology): Scan {
    return identify(text, symbology, selectBarcodeIndex(store.getState()));
  }

  // A case often shows its GTIN twice, and a pallet has a second code that names no product. So
  // the gate goes by the GTIN, and the longest code comes first since it holds the lot.
  function onFrame(codes: SeenCode[]): void {
    const scans = [...codes]
      .sort((a, b) => b.text.length - a.text.length)
      .map(code => read(code.text, code.symbology));
    const hasReadable = scans.some(scan => scan.kind !== 'unreadable');
    for (const scan of scans) {
      const isFirstSight = isNew(scan.kind === 'unreadable' ? scan.error : scan.key, Date.now());
      if (isFirstSight && (scan.kind !== 'unreadable' || !hasReadable)) onScan(scan);
    }
  }

  return {onFrame, onTyped: text => onScan(read(text, 'typed'))};
}
