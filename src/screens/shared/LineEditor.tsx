import {caseSizeOf, limits, type Product} from '@draybook/domain';
import {useRef, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Column, FieldError, IconButton, List, Row, Text} from '../../components';
import {FieldButton} from '../../components/FieldButton';
import {useTable} from '../../hooks/workspace';
import {LineCard, type LineLook} from './LineCard';
import {ProductSheet} from './ProductSheet';
import {ScanBanner} from './scanning/ScanBanner';
import {ScanPanel} from './scanning/ScanPanel';
import {useLineScans} from './scanning/useLineScans';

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
  const {onScan, banner} = useLineScans({add, whyNot, has: productId => !!lineOf(productId)});
  // Two scans can come before the next render.
  const latest = useRef(value);
  latest.current = value;

  function setLines(lines: Line[]): void {
    latest.current = lines;
    props.onChange(lines);
  }

  function change(productId: string, fields: object): void {
    setLines(
      latest.current.map(line => (line.productId === productId ? {...line, ...fields} : line)),
    );
  }

  function lineOf(productId: string): Line | undefined {
    return latest.current.find(line => line.productId === productId);
  }

  function remove(productId: string): void {
    setLines(latest.current.filter(line => line.productId !== productId));
  }

  function add(product: Product, qty: number): void {
    const line = lineOf(product.id);
    const total = Math.min(limits.qty, (line?.[qtyKey] ?? 0) + qty);
    if (qty < 0 && total <= 0) remove(product.id);
    else if (line) change(product.id, {[qtyKey]: total});
    else setLines([props.newLine(product, total), ...latest.current]);
  }

  function whyNot(product: Product): string | undefined {
    if (products.includes(product)) return undefined;
    return props.notOfferedText?.(product) ?? t('catalogue.notOffered', {name: product.name});
  }

  function renderLine(line: Line): ReactElement | null {
    const product = catalogue[line.productId];
    if (!product) return null;
    return (
      <LineCard
        key={product.id}
        product={product}
        mayBeEmpty={props.startsEmpty}
        qty={line[qtyKey]}
        onQty={qty => change(product.id, {[qtyKey]: qty})}
        onRemove={() => remove(product.id)}
        {...props.lookOf(line, product, fields => change(product.id, fields))}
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
