import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ListRow, Sheet} from '../../../components';
import {isCounted, lineOf, withoutLine, withTyped, type Count} from '../../../features/count';
import {useDraftValue, type Draft} from '../../../hooks/useDraft';
import {useRow} from '../../../hooks/workspace';
import {CasesAndLoose} from '../CasesAndLoose';
import {iconOf} from '../useProductWords';
import type {ExpectedLine} from './ExpectedLine';

type Props<Value> = {
  draft: Draft<Value>;
  line: ExpectedLine;
  detail?: string;
  /** More fields of the line. */
  children?: ReactNode;
  onClose(): void;
};

/** Types one line's quantity. Each change goes into the draft, so closing it loses nothing. */
export function CountLineSheet<Value extends Count>(props: Props<Value>): ReactElement | null {
  const {draft, detail, children, onClose} = props;
  const {productId, qtyExpected} = props.line;
  const {t} = useTranslation();
  const product = useRow('products', productId);
  const qty = useDraftValue(draft, count => lineOf(count, productId).qty);
  const [wasCounted] = useState(() => isCounted(draft.get(), productId));
  if (!product) return null;

  function type(typed: number): void {
    draft.update(count => withTyped(count, productId, {qty: typed, qtyExpected}));
  }

  function save(): void {
    // Saving an untouched line says that there are none, which a stock count has to know.
    if (!isCounted(draft.get(), productId)) type(0);
    onClose();
  }

  function takeOut(): void {
    draft.update(count => withoutLine(count, productId));
    onClose();
  }

  /** Only Save says that there are none. A line that is back at 0 is left uncounted. */
  function close(): void {
    if (!wasCounted && qty === 0 && isCounted(draft.get(), productId)) takeOut();
    else onClose();
  }

  return (
    <Sheet onClose={close} footer={<Button label={t('counting.saveLine')} onPress={save} />}>
      <ListRow
        icon={iconOf(product)}
        title={product.name}
        detail={detail ?? t('counting.expected', {count: Math.max(0, qtyExpected)})}
      />
      <CasesAndLoose product={product} value={qty} onChange={type} />
      {children}
      {wasCounted && (
        <Button
          compact
          variant="plain"
          icon="close"
          label={t('counting.takeOut')}
          onPress={takeOut}
        />
      )}
    </Sheet>
  );
}
