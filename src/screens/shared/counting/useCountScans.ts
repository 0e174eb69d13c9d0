import {awaitsMore, byProduct, takenOf, type Scan} from '@draybook/domain';
import {useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../../context/DeviceContext';
import {lineOf, type Count} from '../../../features/count';
import {withoutScan} from '../../../features/countScans';
import {takeScan, type Taken} from '../../../features/takeScan';
import type {Draft} from '../../../hooks/useDraft';
import type {Banner} from '../scanning/ScanBanner';
import {useMissText} from '../scanning/useMissText';
import type {Dock, ExpectedLine, Unlisted} from './ExpectedLine';

export type CountScans = {
  /** Counts a scan and buzzes. Returns the product, if one was counted. */
  count(scan: Scan): string | undefined;
  undo(scanId: string): void;
  /** Why the last scan wasn't counted. */
  miss: Banner | null;
  forgetMiss(): void;
  expectedOf(productId: string): number;
};

export function useCountScans<Value extends Count>(
  draft: Draft<Value>,
  expected: readonly ExpectedLine[],
  unlisted: Unlisted,
  dock?: Dock,
): CountScans {
  const {t} = useTranslation();
  const {buzz} = useDevice();
  const missText = useMissText();
  const [miss, setMiss] = useState<Banner | null>(null);
  const lastCountedId = useRef<string | null>(null);
  const listed = useMemo(() => byProduct(expected), [expected]);

  const expectedOf = (productId: string): number => listed.get(productId)?.qtyExpected ?? 0;
  const takenSoFar = (productId: string): number => takenOf(lineOf(draft.get(), productId));

  function takes(productId: string): boolean {
    if (expectedOf(productId) > 0 || takenSoFar(productId) > 0) return true;
    return (listed.has(productId) || unlisted === 'add') && !dock?.otherOrderOf(productId);
  }

  function tellOfMiss(scan: Scan, outcome: Taken<Value>['outcome']): void {
    const isHalfRead = outcome === 'noCount' || (outcome === 'unreadable' && awaitsMore(scan));
    if (!isHalfRead) buzz('unknown');
    setMiss({
      tone: isHalfRead || outcome === 'alreadyCounted' ? 'warning' : 'bad',
      text:
        outcome === 'unreadable' || outcome === 'counted'
          ? missText(scan)
          : t(`counting.notCounted.${outcome}`),
    });
  }

  function count(seen: Scan): string | undefined {
    const {scan, outcome, ...taken} = takeScan(draft.get(), seen, {
      qtyOf: expectedOf,
      takes,
      postedOn: sscc => dock?.postedOn(sscc),
      lastCountedId: lastCountedId.current,
    });
    if (taken.count !== draft.get()) draft.update(() => taken.count);
    if (outcome !== 'counted' || scan.kind !== 'known') {
      tellOfMiss(scan, outcome);
      return undefined;
    }

    const isOver = unlisted !== 'add' && takenSoFar(scan.productId) > expectedOf(scan.productId);
    buzz(isOver || dock?.dateWarningOf(scan.bestBefore) ? 'over' : 'counted');
    lastCountedId.current = scan.id;
    setMiss(null);
    return scan.productId;
  }

  function undo(scanId: string): void {
    lastCountedId.current = null;
    draft.update(before => withoutScan(before, scanId));
  }

  return {count, undo, miss, forgetMiss: () => setMiss(null), expectedOf};
}
