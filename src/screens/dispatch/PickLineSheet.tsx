import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Checkbox} from '../../components';
import {lineOf, withTyped, type Count} from '../../features/count';
import {useDraftValue, type Draft} from '../../hooks/useDraft';
import {CountLineSheet} from '../shared/counting/CountLineSheet';
import type {ExpectedLine} from '../shared/counting/ExpectedLine';

type Props<Value> = {draft: Draft<Value>; line: ExpectedLine; onClose(): void};

export function PickLineSheet<Value extends Count>(props: Props<Value>): ReactElement {
  const {draft, onClose} = props;
  const {productId, qtyExpected} = props.line;
  const {t} = useTranslation();
  const isPicked = useDraftValue(draft, count => lineOf(count, productId).qty === qtyExpected);

  function tick(isTicked: boolean): void {
    draft.update(count =>
      withTyped(count, productId, {qty: isTicked ? qtyExpected : 0, qtyExpected}),
    );
    if (isTicked) onClose();
  }

  return (
    <CountLineSheet {...props} detail={t('deliveries.picking.ordered', {count: qtyExpected})}>
      <Card>
        <Checkbox
          tone="good"
          label={t('deliveries.picking.tick')}
          value={isPicked}
          onChange={tick}
        />
      </Card>
    </CountLineSheet>
  );
}
