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
import {StyleSheet} from 'react-native';
import {Button, Column, EmptyState, List, type ListHandle} from '../../../components';
import type {Count} from '../../../features/count';
import {useDraftValue, type Draft} from '../../../hooks/useDraft';
import {useTable} from '../../../hooks/workspace';
import {space} from '../../../theme';
import {sortedByName} from '../../../utils/sortedByName';
import {ProductSheet} from '../ProductSheet';
import {ScanBanner} from '../scanning/ScanBanner';
import {ScanPanel} from '../scanning/ScanPanel';
import {CountLineCard} from './CountLineCard';
import {CountLineSheet} from './CountLineSheet';
import type {ExpectedLine, Unlisted} from './ExpectedLine';
import {LastScan} from './LastScan';
import {Strays} from './Strays';
import {useCountLines} from './useCountLines';
import {useCountScans} from './useCountScans';

type Props<Value> = {
  draft: Draft<Value>;
  /** Keep its identity stable, so that a scan renders only its own line. */
  expected: readonly ExpectedLine[];
  unlisted: Unlisted;
  /** Stops the camera while a sheet of the screen's own covers it. */
  isPaused?: boolean;
  /** A fuller sheet for a line than the one with cases and loose units. */
  renderSheet?(line: ExpectedLine, close: () => void): ReactNode;
};

/** Nobody scrolls to the end of a longer list, so its search button stays in sight. */
const LONG_LIST = 20;

const productOf = (line: ExpectedLine): string => line.productId;

/** Scanning against expected quantities. It fills a `<Page scroll={false}>`. */
export function CountingView<Value extends Count>(props: Props<Value>): ReactElement {
  const {draft, expected, unlisted, isPaused, renderSheet} = props;
  const {t} = useTranslation();
  const {count, miss, forgetMiss, expectedOf} = useCountScans(draft, expected, unlisted);
  const products = useTable('products');
  const list = useRef<ListHandle>(null);
  const [openLine, setOpenLine] = useState<ExpectedLine | null>(null);
  const [sheet, setSheet] = useState<'search' | 'match' | null>(null);

  const listed = useMemo(() => byProduct(expected), [expected]);
  const lines = useCountLines(draft, expected);
  const hasScans = useDraftValue(draft, ({scans}) => scans.length > 0);

  // A product that is new to the list has no row to scroll to until this render.
  const lineCount = useRef(lines.length);
  useEffect(() => {
    if (lines.length > lineCount.current) list.current?.scrollToIndex(lines.length - 1);
    lineCount.current = lines.length;
  }, [lines.length]);

  function onScan(scan: Scan): void {
    const productId = count(scan);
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
  const isLong = lines.length > LONG_LIST;
  const findButton = (
    <Button
      compact={isLong}
      variant="soft"
      icon="magnify"
      label={t('counting.findProduct')}
      onPress={() => setSheet('search')}
    />
  );

  return (
    <>
      <ScanPanel onScan={onScan} isPaused={isPaused || !!openLine || !!sheet}>
        {miss ? (
          <ScanBanner
            tone="bad"
            text={miss}
            action={{label: t('counting.ok'), onPress: forgetMiss}}
          />
        ) : (
          hasScans && <LastScan draft={draft} warnsOver={unlisted !== 'add'} />
        )}
      </ScanPanel>
      <Strays
        draft={draft}
        mayAdd={unlisted !== 'refuse'}
        candidates={unlisted === 'add' ? all : onList}
        expectedOf={expectedOf}
        isMatching={sheet === 'match'}
        onMatching={isMatching => setSheet(isMatching ? 'match' : null)}
        onSettled={forgetMiss}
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
        footer={!isLong && findButton}
      />
      {isLong && <Column style={styles.pinned}>{findButton}</Column>}
      {sheet === 'search' && (
        <ProductSheet
          title={t('counting.findProduct')}
          products={unlisted === 'refuse' ? onList() : all()}
          onPick={open}
          onClose={() => setSheet(null)}
        />
      )}
      {openLine &&
        (renderSheet?.(openLine, closeLine) ?? (
          <CountLineSheet draft={draft} line={openLine} onClose={closeLine} />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  pinned: {paddingHorizontal: space.page, paddingVertical: space.sm},
});
