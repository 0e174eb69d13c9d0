import {caseSizeOf, type Pack, type Product} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';
import {Button, Checkbox, Segmented, Sheet, Stepper, Text} from '../../../components';
import {useSend} from '../../../hooks/useSend';
import {useMay} from '../../../hooks/workspace';
import {NamedChoice} from '../NamedChoice';

type Props = {barcode: string; products: Product[]; onMatch(pack: Pack): void; onClose(): void};

const packKinds = ['case', 'unit'] as const;

/** Says which product an unknown code belongs to, without leaving the count. */
export function MatchSheet({barcode, products, onMatch, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const send = useSend();
  const maySave = useMay('productBarcode');
  const [productId, setProductId] = useState('');
  const [kind, setKind] = useState<(typeof packKinds)[number]>('case');
  const [caseSize, setCaseSize] = useState(12);
  const [isKept, setKept] = useState(maySave);
  const [hasTried, setTried] = useState(false);

  function choose(id: string): void {
    const product = products.find(each => each.id === id);
    const usualSize = product && caseSizeOf(product);
    setProductId(id);
    if (usualSize) setCaseSize(usualSize);
    if (product?.unit === 'keg' && !usualSize) setKind('unit');
  }

  async function match(): Promise<void> {
    setTried(true);
    const pack = {productId, units: kind === 'case' ? caseSize : 1};
    if (!productId) return;
    if (isKept && !(await send('productBarcode', {id: newId(), barcode, ...pack}))) return;
    onClose();
    onMatch(pack);
  }

  return (
    <Sheet
      title={t('counting.whatIs')}
      onClose={onClose}
      footer={<Button label={t('counting.countIt')} onPress={match} />}>
      <Text variant="strong" numberOfLines={3}>
        {barcode}
      </Text>
      <NamedChoice
        label={t('catalogue.product')}
        rows={products}
        value={productId}
        onChange={choose}
        error={hasTried && !productId ? 'required' : null}
      />
      <Segmented
        label={t('counting.standsFor')}
        options={packKinds.map(value => ({value, label: t(`counting.packKinds.${value}`)}))}
        value={kind}
        onChange={setKind}
      />
      {kind === 'case' && (
        <Stepper
          label={t('catalogue.caseSize')}
          value={caseSize}
          onChange={setCaseSize}
          min={1}
          max={10_000}
        />
      )}
      {maySave ? (
        <Checkbox label={t('counting.saveToProduct')} value={isKept} onChange={setKept} />
      ) : (
        <Text variant="detail">{t('counting.onlyThisCount')}</Text>
      )}
    </Sheet>
  );
}
