import {ScanReader, type Scan} from '@draybook/domain';
import {useEffect, useState} from 'react';
import {v4 as newId} from 'uuid';
import type {SeenCode} from '../../../device/Device';
import {selectBarcodeIndex, usePrepareBarcodeIndex} from '../../../hooks/catalogue';
import {useWorkspace} from '../../../hooks/workspace';

type Reading = {onFrame(codes: SeenCode[]): void; onTyped(text: string): void};

/** Turns camera frames and typed codes into scans. */
export function useScanReader(onScan: (scan: Scan) => void, isCameraOn: boolean): Reading {
  const {store} = useWorkspace();
  const [reader] = useState(
    () => new ScanReader(() => selectBarcodeIndex(store.getState()), newId),
  );
  usePrepareBarcodeIndex();

  useEffect(() => {
    if (isCameraOn) reader.cameraStarted(Date.now());
    else reader.cameraStopped(Date.now());
  }, [reader, isCameraOn]);

  return {
    onFrame: codes => reader.frame(codes, Date.now()).forEach(onScan),
    onTyped: text => onScan(reader.typed(text, Date.now())),
  };
}
