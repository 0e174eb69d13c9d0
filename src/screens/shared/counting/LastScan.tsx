import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {lineOf, withoutLastScan, type Count} from '../../../features/count';
import {useDraftValue, type Draft} from '../../../hooks/useDraft';
import {useRow} from '../../../hooks/workspace';
import {ScanBanner} from '../scanning/ScanBanner';
import {useProductWords} from '../useProductWords';

type Props<Value> = {draft: Draft<Value>; warnsOver: boolean};

export function LastScan<Value extends Count>({
  draft,
  warnsOver,
}: Props<Value>): ReactElement | null {
  const {t} = useTranslation();
  const words = useProductWords();
  const scan = useDraftValue(draft, count => count.scans.at(-1));
  const line = useDraftValue(draft, count => lineOf(count, scan?.productId ?? ''));
  const product = useRow('products', scan?.productId);

  if (!scan || !product) return null;
  return (
    <ScanBanner
      tone={warnsOver && line.qty > line.qtyExpected ? 'warning' : 'good'}
      text={`+${scan.qty} · ${product.name}${scan.qty > 1 ? ` (${words.cases(scan.qty, product)})` : ''}`}
      action={{label: t('counting.undo'), onPress: () => draft.update(withoutLastScan)}}
    />
  );
}
