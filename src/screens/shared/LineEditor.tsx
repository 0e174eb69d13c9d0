import {caseSizeOf, limits, type Product} from '@draybook/domain';
import {useCallback, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Column, FieldError, IconButton, List, Row, Text} from '../../components';
import {FieldButton} from '../../components/FieldButton';
import {useTable} from '../../hooks/workspace';
import {LineCard, type LineLook} from './LineCard';
import {ProductSheet} from './ProductSheet';
import {ScanBanner} from './scanning/ScanBanner';
import {ScanPanel} from './scanning/ScanPanel';
import {useLineScans} from './scanning/useLineScans';
import {useLineEdits} from './useLineEdits';

type Props<Line, QtyKey> = {
  value: Line[];
  onChange(lines: Line[]): void;
  error?: string;
  /** The field of a line that the stepper sets. */
  qtyKey: QtyKey;
  /** A product picked from the search starts at no quantity rather than one case, and ends the search. */
  startsEmpty?: boolean;
  newLine(product: Product, qty: number): Line;
  /** The products that may be added, and the second line of each in the search. */
  products: readonly Product[];
  productDetailOf?(product: Product): string;
  /** What to say when a known product that may not be added is scanned. */
  notOfferedText?(product: Product): string;
  lookOf(line: Line, product: Product, change: (change: Partial<Line>) => void): LineLook;
  above?: ReactNode;
  below?: ReactNode;
};

/** Picks products and quantities by search or by scan. It fills a `<Page scroll={false}>`. */
export function LineEditor<
  QtyKey extends string,
  Line extends {productId: string} & Record<QtyKey, number>,
>(props: Props<Line, QtyKey>): ReactElement {
  const {value, qtyKey, products} = props;
  const {t} = useTranslation();
  const catalogue = useTable('products');
  const [isScanning, setScanning] = useState(false);
  const [isSearching, setSearching] = useState(false);
  const {lineOf, prepend, change, remove} = useLineEdits(value, props.onChange);
  const {onScan, banner} = useLineScans({add, whyNot, has: productId => !!lineOf(productId)});
  const setQty = useCallback(
    (productId: string, qty: number) => change(productId, {[qtyKey]: qty}),
    [change, qtyKey],
  );

  function add(product: Product, qty: number): void {
    const line = lineOf(product.id);
    const total = Math.min(limits.qty, (line?.[qtyKey] ?? 0) + qty);
    if (qty < 0 && total <= 0) remove(product.id);
    else if (line) setQty(product.id, total);
    else prepend(props.newLine(product, total));
  }

  function whyNot(product: Product): string | undefined {
    if (products.includes(product)) return undefined;
    return props.notOfferedText?.(product) ?? t('catalogue.notOffered', {name: product.name});
  }

  function renderLine(line: Line): ReactElement | null {
    const product = catalogue[line.productId];
    if (!product) return null;
    const {cap, ...look} = props.lookOf(line, product, fields => change(product.id, fields));
    return (
      <LineCard
        key={product.id}
        product={product}
        mayBeEmpty={props.startsEmpty}
        qty={line[qtyKey]}
        exceeded={cap && line[qtyKey] > cap.qty ? cap : undefined}
        onQty={setQty}
        onRemove={remove}
        {...look}
      />
    );
  }

  const header = (
    <Column>
      {!isScanning && props.above}
      <Row>
        <Column grow>
          <FieldButton
            icon="magnify"
            label={t('catalogue.addProduct')}
            placeholder={t('catalogue.addProduct')}
            text={undefined}
            invalid={!!props.error}
            onPress={() => setSearching(true)}
          />
        </Column>
        <IconButton
          variant="soft"
          icon={isScanning ? 'barcode-off' : 'barcode-scan'}
          label={t(isScanning ? 'scanning.stop' : 'scanning.start')}
          onPress={() => setScanning(!isScanning)}
        />
      </Row>
      {!!props.error && <FieldError error={props.error} />}
      {value.length === 0 && !props.error && (
        <Text variant="detail" align="center">
          {t('catalogue.noLinesYet')}
        </Text>
      )}
    </Column>
  );

  return (
    <>
      {isScanning && <ScanPanel onScan={onScan}>{banner && <ScanBanner {...banner} />}</ScanPanel>}
      <List
        data={value}
        keyExtractor={line => line.productId}
        renderItem={renderLine}
        header={header}
        footer={props.below}
      />
      {isSearching && (
        <ProductSheet
          products={products}
          detailOf={props.productDetailOf}
          onPick={product => add(product, props.startsEmpty ? 0 : (caseSizeOf(product) ?? 1))}
          qtyOf={props.startsEmpty ? undefined : product => lineOf(product.id)?.[qtyKey] ?? 0}
          onClose={() => setSearching(false)}
        />
      )}
    </>
  );
}
