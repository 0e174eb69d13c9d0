import {byProduct, type Product, type Scan} from '@draybook/domain';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, List, type ListHandle} from '../../../components';
import type {Count} from '../../../features/count';
import {useDraftValue, type Draft} from '../../../hooks/useDraft';
import {useStayAwake} from '../../../hooks/useStayAwake';
import {useTable} from '../../../hooks/workspace';
import {sortedByName} from '../../../utils/sortedByName';
import {ProductSheet} from '../ProductSheet';
import {ScanBanner} from '../scanning/ScanBanner';
import {ScanPanel} from '../scanning/ScanPanel';
import {CountLineCard} from './CountLineCard';
import {CountLineSheet} from './CountLineSheet';
import type {Dock, ExpectedLine, Unlisted} from './ExpectedLine';
import {LastScan} from './LastScan';
import {Strays} from './Strays';
import {useCountLines} from './useCountLines';
import {useCountScans} from './useCountScans';

type Props<Value> = {
  draft: Draft<Value>;
  /** Keep its identity stable, so that a scan renders only its own line. */
  expected: readonly ExpectedLine[];
  unlisted: Unlisted;
  dock?: Dock;
  /** A fuller sheet for a line than the one with cases and loose units. */
  renderSheet?(line: ExpectedLine, close: () => void): ReactNode;
};

/** Nobody scrolls to the end of a longer list, so its search button is beside the scanner. */
const LONG_LIST = 20;

const productOf = (line: ExpectedLine): string => line.productId;

/** Scanning against expected quantities. It fills a `<Page scroll={false}>`. */
export function CountingView<Value extends Count>(props: Props<Value>): ReactElement {
  const {draft, expected, unlisted, dock, renderSheet} = props;
  const {t} = useTranslation();
  useStayAwake();
  const scans = useCountScans(draft, expected, unlisted, dock);
  const products = useTable('products');
  const list = useRef<ListHandle>(null);
  const [openLine, setOpenLine] = useState<ExpectedLine | null>(null);
  const [isSearching, setSearching] = useState(false);

  const listed = useMemo(() => byProduct(expected), [expected]);
  const lines = useCountLines(draft, expected);
  const hasScans = useDraftValue(draft, count => count.scans.length > 0);

  // A product that is new to the list has no row to scroll to until this render.
  const lineCount = useRef(lines.length);
  useEffect(() => {
    if (lines.length > lineCount.current) list.current?.scrollToIndex(lines.length - 1);
    lineCount.current = lines.length;
  }, [lines.length]);

  function onScan(scan: Scan): void {
    const productId = scans.count(scan);
    list.current?.scrollToIndex(lines.findIndex(line => line.productId === productId));
  }

  function open(product: Product): void {
    setOpenLine(listed.get(product.id) ?? {productId: product.id, qtyExpected: 0});
  }

  const hasTarget = expected.length > 0;
  const renderLine = useCallback(
    (line: ExpectedLine) => (
      <CountLineCard draft={draft} line={line} hasTarget={hasTarget} onPress={setOpenLine} />
    ),
    [draft, hasTarget],
  );

  const closeLine = (): void => setOpenLine(null);
  const all = (): Product[] => sortedByName(products);
  const onList = (): Product[] => all().filter(product => listed.has(product.id));
  const listedFirst = (): Product[] => [...onList(), ...all().filter(({id}) => !listed.has(id))];
  const isLong = lines.length > LONG_LIST;
  const find = {
    icon: 'magnify',
    label: t('counting.findProduct'),
    onPress: (): void => setSearching(true),
  } as const;

  return (
    <>
      <ScanPanel onScan={onScan} action={isLong ? find : undefined}>
        {scans.miss ? (
          <ScanBanner
            {...scans.miss}
            action={{label: t('counting.ok'), onPress: scans.forgetMiss}}
          />
        ) : (
          hasScans && (
            <LastScan
              draft={draft}
              warnsOver={unlisted !== 'add'}
              dock={dock}
              onUndo={scans.undo}
            />
          )
        )}
      </ScanPanel>
      <Strays
        draft={draft}
        scans={scans}
        mayAdd={unlisted !== 'refuse'}
        candidates={listedFirst}
        dock={dock}
      />
      <List
        ref={list}
        data={lines}
        keyExtractor={productOf}
        renderItem={renderLine}
        empty={
          <EmptyState
            icon="barcode-scan"
            title={t('counting.empty')}
            text={t('counting.emptyText')}
          />
        }
        footer={!isLong && <Button variant="soft" {...find} />}
      />
      {isSearching && (
        <ProductSheet
          title={t('counting.findProduct')}
          products={unlisted === 'refuse' ? onList() : all()}
          onPick={open}
          onClose={() => setSearching(false)}
        />
      )}
      {openLine &&
        (renderSheet?.(openLine, closeLine) ?? (
          <CountLineSheet draft={draft} line={openLine} onClose={closeLine} />
        ))}
    </>
  );
}
