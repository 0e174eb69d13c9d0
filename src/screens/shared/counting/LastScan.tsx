import {takenOf} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {lineOf, type Count} from '../../../features/count';
import {useDraftValue, type Draft} from '../../../hooks/useDraft';
import {useRow} from '../../../hooks/workspace';
import {unbroken} from '../../../utils/unbroken';
import {ScanBanner} from '../scanning/ScanBanner';
import {useProductWords} from '../useProductWords';
import type {Dock} from './ExpectedLine';

type Props = {
  draft: Pick<Draft<Count>, 'select'>;
  warnsOver: boolean;
  dock?: Dock;
  onUndo(scanId: string): void;
};

export function LastScan({draft, warnsOver, dock, onUndo}: Props): ReactElement | null {
  const {t} = useTranslation();
  const words = useProductWords();
  const scan = useDraftValue(draft, count => count.scans.at(-1));
  const line = useDraftValue(draft, count => lineOf(count, scan?.productId ?? ''));
  const product = useRow('products', scan?.productId);
  if (!scan || !product) return null;

  const dateWarning = dock?.dateWarningOf(scan.bestBefore);
  const cases = unbroken(words.cases(scan.qty, product));
  const goods = scan.qty > 1 ? `${product.name} (${cases})` : product.name;
  const lot = scan.lot && t('purchasing.lotNamed', {lot: scan.lot});
  const text = [`+${scan.qty}`, dateWarning, goods, lot].filter(Boolean).join(' · ');
  return (
    <ScanBanner
      tone={dateWarning || (warnsOver && takenOf(line) > line.qtyExpected) ? 'warning' : 'good'}
      text={text}
      spoken={`${text}. ${t('counting.counted', {count: line.qty})}`}
      action={{label: t('counting.undo'), onPress: () => onUndo(scan.id)}}
    />
  );
}
