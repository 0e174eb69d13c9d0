import {printedForm, type Scan} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {EmptyState, Page} from '../../components';
import {useDevice} from '../../context/DeviceContext';
import {selectBarcodeIndex} from '../../hooks/catalogue';
import {useGo} from '../../hooks/useGo';
import {useAppSelector, useMay, useRow} from '../../hooks/workspace';
import {space} from '../../theme';
import {ListHeader} from '../shared/ListHeader';
import {ScanPanel} from '../shared/scanning/ScanPanel';
import {useMissText} from '../shared/scanning/useMissText';
import {ProductSummary} from './ProductSummary';

function Result({scan}: {scan: Scan}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const missText = useMissText();
  const mayCreate = useMay('product');
  const key = scan.kind === 'unreadable' ? '' : scan.key;
  // Looked up again here, so that a product made from this scan shows on coming back.
  const product = useRow(
    'products',
    useAppSelector(state => selectBarcodeIndex(state).get(key)?.productId),
  );

  if (product)
    return <ProductSummary product={product} onPress={() => go.to('Product', {id: product.id})} />;
  if (!key)
    return (
      <EmptyState
        icon="barcode-off"
        tone="bad"
        title={t('scanning.unreadable')}
        text={missText(scan)}
      />
    );

  const create = (): void => go.to('ProductForm', {initial: {barcode: printedForm(key)}});
  return (
    <EmptyState
      icon="barcode-off"
      tone="warning"
      title={t('scanning.notFound')}
      text={mayCreate ? missText(scan) : `${missText(scan)} ${t('scanning.managerCanAdd')}`}
      action={
        mayCreate ? {icon: 'plus', label: t('scanning.createProduct'), onPress: create} : undefined
      }
    />
  );
}

export function ScanScreen(): ReactElement {
  const {t} = useTranslation();
  const {buzz} = useDevice();
  const [scan, setScan] = useState<Scan | null>(null);

  function onScan(next: Scan): void {
    buzz(next.kind === 'known' ? 'counted' : 'unknown');
    setScan(next);
  }

  return (
    <Page scroll={false} header={<ListHeader title={t('scanning.scan')} />}>
      <ScanPanel onScan={onScan} />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.result}>
        {scan ? (
          <Result scan={scan} />
        ) : (
          <EmptyState
            icon="barcode-scan"
            title={t('scanning.lookUp')}
            text={t('scanning.lookUpText')}
          />
        )}
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({result: {flexGrow: 1, gap: space.gap, padding: space.page}});
