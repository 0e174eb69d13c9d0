import {awaitsMore, qtyOfScan, type KnownScan, type Product, type Scan} from '@draybook/domain';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../../context/DeviceContext';
import {useTable} from '../../../hooks/workspace';
import type {Banner} from './ScanBanner';
import {useMissText} from './useMissText';

type Lines = {
  /** A quantity below 0 takes an earlier scan back. */
  add(product: Product, qty: number): void;
  has(productId: string): boolean;
  /** Why a product may not be added, if so. */
  whyNot(product: Product): string | undefined;
};

/** Scans into the lines of a form. */
export function useLineScans(lines: Lines): {onScan(scan: Scan): void; banner: Banner | null} {
  const {t} = useTranslation();
  const {buzz} = useDevice();
  const missText = useMissText();
  const catalogue = useTable('products');
  const [banner, setBanner] = useState<Banner | null>(null);
  const added = useRef<KnownScan[]>([]);

  function takeBack(ids: string[]): void {
    const standing = added.current.filter(scan => lines.has(scan.productId));
    added.current = standing.filter(scan => !ids.includes(scan.id));
    for (const scan of standing.filter(each => ids.includes(each.id))) {
      const product = catalogue[scan.productId];
      if (product) lines.add(product, -qtyOfScan(scan));
    }
  }

  function refuse(text: string): void {
    buzz('unknown');
    setBanner({tone: 'bad', text});
  }

  function onScan(scan: Scan): void {
    takeBack(scan.replaces);
    if (scan.sscc && added.current.some(each => each.sscc === scan.sscc))
      return refuse(t('counting.notCounted.alreadyCounted'));
    if (awaitsMore(scan)) return setBanner({tone: 'warning', text: missText(scan)});

    const product = scan.kind === 'known' ? catalogue[scan.productId] : undefined;
    if (scan.kind !== 'known' || !product) return refuse(missText(scan));
    const reason = lines.whyNot(product);
    if (reason) return refuse(reason);
    if (scan.packs === null)
      return setBanner({tone: 'warning', text: t('counting.notCounted.noCount')});

    buzz('counted');
    setBanner({tone: 'good', text: `+${qtyOfScan(scan)} · ${product.name}`});
    added.current.push(scan);
    lines.add(product, qtyOfScan(scan));
  }

  return {onScan, banner};
}
