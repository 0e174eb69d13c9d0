import {
  excessOfCorrection,
  type PurchaseOrder,
  type Receipt,
  type ReceiptLine,
} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Checkbox,
  ListRow,
  Notice,
  RowGroup,
  Sheet,
  TextField,
  useField,
} from '../../components';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useRow, useTable} from '../../hooks/workspace';
import {CasesAndLoose} from '../shared/CasesAndLoose';
import {useProductWords} from '../shared/useProductWords';

type Props = {receipt: Receipt; order: PurchaseOrder | undefined; onClose(): void};

function LineCorrection({
  receipt,
  order,
  line,
  onClose,
}: Props & {line: ReceiptLine}): ReactElement | null {
  const {t} = useTranslation();
  const words = useProductWords();
  const product = useRow('products', line.productId);
  const form = useCommandForm(
    'receiptCorrection',
    {
      receiptId: receipt.id,
      productId: line.productId,
      qty: line.qty,
      confirmedExcess: 0,
      reason: '',
    },
    onClose,
  );
  const qty = useField(form.control, 'qty');
  const reason = useField(form.control, 'reason');
  const confirmed = useField(form.control, 'confirmedExcess');
  if (!product) return null;

  const added = qty.value - line.qty;
  const excess = order ? excessOfCorrection(order, line, qty.value) : 0;
  const effect = t(added > 0 ? 'purchasing.intoStock' : 'purchasing.outOfStock', {
    count: Math.abs(added),
  });
  return (
    <Sheet
      title={product.name}
      onClose={onClose}
      footer={
        <Button label={t('purchasing.postCorrection')} disabled={added === 0} onPress={form.save} />
      }>
      <CasesAndLoose product={product} value={qty.value} onChange={qty.onChange} />
      <Notice
        title={added === 0 ? t('purchasing.enterWhatCame') : effect}
        detail={t('purchasing.receiptSays', {units: words.units(line.qty, product.unit)})}
      />
      {excess > 0 && (
        <Checkbox
          tone="warning"
          label={t('purchasing.acceptExtra', {units: words.units(excess, product.unit)})}
          value={confirmed.value === excess}
          onChange={isTicked => confirmed.onChange(isTicked ? excess : 0)}
        />
      )}
      <TextField label={t('kit.reason')} {...reason} />
    </Sheet>
  );
}

/** Asks which line is wrong, unless there is only one, and then what really came. */
export function CorrectionSheet(props: Props): ReactElement {
  const {lines} = props.receipt;
  const {t} = useTranslation();
  const words = useProductWords();
  const products = useTable('products');
  const [line, setLine] = useState(lines.length === 1 ? lines[0] : undefined);
  if (line) return <LineCorrection {...props} line={line} />;
  return (
    <Sheet title={t('purchasing.whichLine')} onClose={props.onClose}>
      <RowGroup>
        {lines.map(each => (
          <ListRow
            key={each.productId}
            title={products[each.productId]?.name ?? ''}
            detail={words.units(each.qty, products[each.productId]?.unit)}
            onPress={() => setLine(each)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
