import {byProduct, type Scan} from '@draybook/domain';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../../context/DeviceContext';
import {fitsOnLine, isCounted, lineOf, withScan, type Count} from '../../../features/count';
import type {Draft} from '../../../hooks/useDraft';
import {useMissText} from '../scanning/useMissText';
import type {ExpectedLine, Unlisted} from './ExpectedLine';

type CountScans = {
  /** Counts a scan and buzzes. Returns the product, if one was counted. */
  count(scan: Scan): string | undefined;
  /** Why the last scan wasn't counted. */
  miss: string | null;
  forgetMiss(): void;
  expectedOf(productId: string): number;
};

function withOwnMatches(scan: Scan, count: Count): Scan {
  if (scan.kind !== 'unknown') return scan;
  const match = count.matches.find(each => each.key === scan.key);
  return match ? {...scan, ...match, kind: 'known'} : scan;
}

export function useCountScans<Value extends Count>(
  draft: Draft<Value>,
  expected: readonly ExpectedLine[],
  unlisted: Unlisted,
): CountScans {
  const {t} = useTranslation();
  const {buzz} = useDevice();
  const missText = useMissText();
  const [miss, setMiss] = useState<string | null>(null);
  const listed = useMemo(() => byProduct(expected), [expected]);

  const expectedOf = (productId: string): number => listed.get(productId)?.qtyExpected ?? 0;

  function turnAway(reason: string): undefined {
    buzz('unknown');
    setMiss(reason);
  }

  function count(seen: Scan): string | undefined {
    const scan = withOwnMatches(seen, draft.get());
    if (scan.kind === 'unreadable') return turnAway(missText(scan));

    const hasLine =
      scan.kind === 'known' &&
      (listed.has(scan.productId) || isCounted(draft.get(), scan.productId));
    if (scan.kind === 'unknown' || (!hasLine && unlisted !== 'add')) {
      draft.update(value => ({...value, strays: [...value.strays, scan]}));
      return turnAway(t(`counting.notCounted.${scan.kind}`));
    }
    if (!fitsOnLine(draft.get(), scan)) return turnAway(t('counting.notCounted.tooMany'));

    const qtyExpected = expectedOf(scan.productId);
    draft.update(value => withScan(value, scan, qtyExpected));
    const isOver = unlisted !== 'add' && lineOf(draft.get(), scan.productId).qty > qtyExpected;
    buzz(isOver ? 'over' : 'counted');
    if (miss) setMiss(null);
    return scan.productId;
  }

  return {count, miss, forgetMiss: () => setMiss(null), expectedOf};
}
